import { useState } from 'react';
import { t } from '@/i18n';
import { DIARY_MOODS, type DiaryMood } from '@/lib/diary/entry';
import type { Dog } from '@/lib/dogs/profile';
import { MOOD_LOOKS } from '../scans/MoodTag';
import { Button } from '../ui/Button';
import { DrawingChoice } from '../ui/figure/DrawingChoice';
import { Sheet } from '../ui/Sheet';

interface Props {
  dog: Dog;
  busy: boolean;
  onSave(mood: DiaryMood | null): unknown;
  onClose(): void;
}

export function MoodSheet({ dog, busy, onSave, onClose }: Props) {
  const [mood, setMood] = useState<DiaryMood | null>(null);
  return (
    <Sheet
      title={t('walks.mood.title', { name: dog.name })}
      onClose={onClose}
      footer={
        <Button
          variant={mood ? 'primary' : 'secondary'}
          label={t(mood ? 'walks.mood.save' : 'walks.mood.skip')}
          busy={busy}
          onPress={() => onSave(mood)}
        />
      }
    >
      <DrawingChoice
        label={t('walks.mood.label')}
        value={mood}
        onChange={(chosen) => setMood(chosen === mood ? null : chosen)}
        drawings={DIARY_MOODS.map((value) => ({
          value,
          label: t(`common.moods.${value}`),
          figure: { cues: MOOD_LOOKS[value].pose, anatomy: dog },
        }))}
      />
    </Sheet>
  );
}
