import { z } from 'zod';
import { type BarkReply, measuresSchema } from '@shared/contracts/bark';
import type { Situation } from '@shared/contracts/result';
import { sourceOf } from '../backend/source';
import type { Recording } from '../bark/measure';
import type { Finding } from './scan';

/**
 * What a saved bark keeps beside its `pitchHz` and `durationMs` columns. `outline` is the height of
 * each bar of its waveform, from 0 to 1. No sound can be rebuilt from it.
 */
export const barkCuesSchema = measuresSchema
  .omit({ pitchHz: true, durationMs: true })
  .extend({ outline: z.array(z.number().min(0).max(1)).max(100) });
export type BarkCues = z.infer<typeof barkCuesSchema>;

/** Null for a sound with no voice in it, which cannot be saved. */
export function barkFinding(
  { category, model, ...words }: BarkReply,
  { measures: { pitchHz, durationMs, ...cues }, outline }: Omit<Recording, 'sound'>,
  situation: Situation | null,
): Finding<BarkCues> | null {
  if (!category) return null;
  return {
    kind: 'bark',
    result: category,
    ...words,
    source: sourceOf({ model }),
    situation,
    cues: { ...cues, outline },
    pitchHz,
    durationMs,
  };
}
