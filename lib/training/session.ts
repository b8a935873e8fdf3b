import { z } from 'zod';

export const CUE_MAX = 40;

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
