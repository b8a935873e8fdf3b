import { z } from 'zod';
import type { Reading } from '@shared/body/reading';
import { evidenceSchema } from '@shared/contracts/evidence';
import type { Finding } from './scan';

/** What a saved body scan keeps. It is stored as read, so later changes to the rules never rewrite it. */
export const bodyCuesSchema = evidenceSchema.extend({
  corrected: z.array(evidenceSchema.shape.cues.keyof()),
});
export type BodyCues = z.infer<typeof bodyCuesSchema>;

/** Null for a reading with no mood, which cannot be saved. */
export function bodyFinding(
  { category, confidence, explanation, tip, cues, flags, anatomy }: Reading,
  { corrected, ...origin }: Pick<Finding, 'source' | 'situation'> & Pick<BodyCues, 'corrected'>,
): Finding<BodyCues> | null {
  if (!category) return null;
  return {
    kind: 'body',
    result: category,
    confidence,
    explanation,
    tip,
    ...origin,
    cues: { cues, flags, anatomy, corrected },
    pitchHz: null,
    durationMs: null,
  };
}
