import { z } from 'zod';
import { t } from '@/i18n';

const CUE_MAX = 40;

/** A cue as it is typed. A blank one is stored as null. */
export const cueSchema = z
  .string()
  .trim()
  .max(CUE_MAX, t('common.tooLong', { max: CUE_MAX }))
  .transform((cue) => cue || null);

/** A stored row. The session is still open while `endedAt` is null. */
export const trainingSessionSchema = z.object({
  id: z.uuid(),
  dogId: z.uuid(),
  clicks: z.int().min(0),
  cue: z.string().max(CUE_MAX).nullable(),
  startedAt: z.int().min(0),
  endedAt: z.int().min(0).nullable(),
});
export type TrainingSession = z.infer<typeof trainingSessionSchema>;
