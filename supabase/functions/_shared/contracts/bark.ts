import { z } from 'zod';
import { resultSchema, SITUATIONS } from './result.ts';

export const BARK_MS = { shortest: 1_000, longest: 15_000 } as const;
export const BARK_REQUEST_MAX_BYTES = 2_000;

export const BARK_CATEGORIES = ['playful', 'alert', 'hungry', 'anxious', 'attention'] as const;
export type BarkCategory = (typeof BARK_CATEGORIES)[number];

/** All that is known of a recording once it has been measured. */
export const measuresSchema = z.object({
  /** Null when the sound has no voice in it. */
  pitchHz: z.number().positive().max(10_000).nullable(),
  /** Of the loudest moment, in dB below the most that the microphone can take. */
  loudness: z.number().min(-100).max(0),
  durationMs: z.number().min(BARK_MS.shortest).max(BARK_MS.longest),
  /** The number of separate barks. */
  count: z.int().min(1).max(200),
  /** The usual length of one bark. */
  lengthMs: z.number().positive().max(BARK_MS.longest),
  /** The usual quiet between two barks. Null for a single one. */
  gapMs: z.number().min(0).max(BARK_MS.longest).nullable(),
  /** From 0 for noise to 1 for a pure tone. */
  tonality: z.number().min(0).max(1),
});
export type Measures = z.infer<typeof measuresSchema>;

export const barkRequestSchema = measuresSchema
  .partial({ count: true, lengthMs: true, gapMs: true, tonality: true })
  .extend({ situation: z.enum(SITUATIONS).nullish() });
export type BarkRequest = z.infer<typeof barkRequestSchema>;

/** `category` is null for a sound with no voice in it. */
export const barkReplySchema = resultSchema.extend({ category: z.enum(BARK_CATEGORIES).nullable() });
export type BarkReply = z.infer<typeof barkReplySchema>;
