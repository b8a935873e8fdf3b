import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { t } from '@/i18n';
import type { DiaryEntry } from '@/lib/diary/entry';
import { type Note, noteSchema } from '@/lib/diary/note';
import { deleteNote, saveNote } from '@/lib/diary/records';
import { XP } from '@/lib/progress/xp';
import { toast } from '@/stores/feedback';
import { useDelete } from './useDelete';
import { useForm } from './useForm';

/** Edits a note, or writes a new one. Closing it with changes asks first. */
export function useNoteForm(dogId: string, entry: DiaryEntry | undefined, onDone: () => void) {
  const [id] = useState(() => entry?.id ?? randomUUID());
  const initial = { text: entry?.text ?? '', mood: entry?.mood ?? null };
  const form = useForm<Note, Note>(noteSchema, initial, async (note) => {
    await saveNote(id, dogId, note);
    toast(entry ? t('diary.note.updated') : t('diary.note.added', { xp: XP.note }));
    onDone();
  });

  const remove = useDelete(
    { title: t('diary.note.deleteTitle'), message: t('scans.deleteMessage') },
    async () => {
      await deleteNote(id);
      toast(t('diary.note.deleted'));
      onDone();
    },
  );

  return { ...form, remove, close: () => form.abandon(onDone) };
}
