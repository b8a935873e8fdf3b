import { z } from 'zod';

/** Under this confidence a result is unclear. */
export const CLEAR_CONFIDENCE = 0.4;

/** A reply that names this model is a sample, and the app never presents it as a real answer. */
export const STAND_IN_MODEL = 'stand-in';

/** The fields that every scan reply has beside its category. `model` is null when rules alone answered. */
export const resultSchema = z.object({
  confidence: z.number().min(0).max(1),
  explanation: z.string().min(1),
  tip: z.string().min(1),
  model: z.string().nullable(),
});

export const SITUATIONS = ['visitor', 'child', 'other_dog', 'food', 'noise', 'alone'] as const;
export type Situation = (typeof SITUATIONS)[number];
