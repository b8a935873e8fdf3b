import { z } from 'zod';
import { t } from '@/i18n';
import { DIARY_MOODS } from './entry';

export const NOTE_MAX = 2000;

/** In code points, so that an emoji is not counted twice. */
export const noteLength = (text: string) => [...text.trim()].length;

export const noteSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, t('diary.note.missing'))
    .refine((text) => noteLength(text) <= NOTE_MAX, {
      error: ({ input }) => t('diary.note.tooLong', { used: noteLength(String(input)), max: NOTE_MAX }),
    }),
  mood: z.enum(DIARY_MOODS).nullable(),
});
export type Note = z.infer<typeof noteSchema>;
