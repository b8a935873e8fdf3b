import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { useNoteForm } from '@/hooks/useNoteForm';
import { t } from '@/i18n';
import { DIARY_MOODS, type DiaryEntry } from '@/lib/diary/entry';
import { NOTE_MAX, noteLength } from '@/lib/diary/note';
import type { Dog } from '@/lib/dogs/profile';
import { MOOD_LOOKS } from '../scans/MoodTag';
import { Button } from '../ui/Button';
import { Field, TextField } from '../ui/Field';
import { Row } from '../ui/Layout';
import { PillChoice } from '../ui/Pill';
import { Sheet } from '../ui/Sheet';

interface Props {
  dog: Dog;
  /** Left out for a new note. */
  entry?: DiaryEntry;
  onClose(): void;
}

export function NoteSheet({ dog, entry, onClose }: Props) {
  const { values, errors, set, submit, busy, remove, close } = useNoteForm(dog.id, entry, onClose);
  return (
    <Sheet
      title={t(entry ? 'diary.note.editTitle' : 'diary.note.addTitle')}
      onClose={close}
      footer={
        <Row align="stretch">
          {entry && (
            <Button
              grow
              variant="dangerOutline"
              icon={Trash}
              label={t('common.delete')}
              onPress={remove.run}
            />
          )}
          <Button grow label={t('common.save')} busy={busy} onPress={submit} />
        </Row>
      }
    >
      <TextField
        multiline
        autoFocus={!entry}
        label={t('diary.kinds.note')}
        placeholder={t('diary.note.prompt', { name: dog.name })}
        hint={t('diary.note.length', { used: noteLength(values.text), max: NOTE_MAX })}
        error={errors.text}
        value={values.text}
        onChangeText={(text) => set({ text })}
        style={styles.input}
      />
      <Field label={t('diary.note.mood')}>
        <PillChoice
          label={t('diary.note.mood')}
          choices={DIARY_MOODS.map((value) => ({
            value,
            label: t(`common.moods.${value}`),
            icon: MOOD_LOOKS[value].icon,
          }))}
          value={values.mood}
          onChange={(mood) => set({ mood })}
          onClear={() => set({ mood: null })}
        />
      </Field>
    </Sheet>
  );
}

// A long note scrolls inside its field, which keeps the caret above the keyboard.
const styles = StyleSheet.create({ input: { maxHeight: 220 } });
