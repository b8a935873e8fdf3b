import { z } from 'zod';
import { measuresSchema } from '@shared/contracts/bark';

/**
 * What a saved bark keeps beside its `pitchHz` and `durationMs` columns. `outline` is the height of
 * each bar of its waveform, from 0 to 1. No sound can be rebuilt from it.
 */
export const barkCuesSchema = measuresSchema
  .omit({ pitchHz: true, durationMs: true })
  .extend({ outline: z.array(z.number().min(0).max(1)).max(100) });
export type BarkCues = z.infer<typeof barkCuesSchema>;
