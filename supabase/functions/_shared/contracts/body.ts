import { z } from 'zod';
import { CONCERNS, MOODS } from '../body/vocabulary.ts';
import { BREED_MAX, EAR_SHAPES, TAIL_SHAPES } from './dog.ts';
import { anatomySchema, evidenceSchema, perPart } from './evidence.ts';
import { resultSchema } from './result.ts';

export const BODY_REQUEST_MAX_BYTES = 2_000_000;

/** A JPEG opens with FF D8 FF, which is "/9j/" in base64, and none is shorter than 100 bytes. */
const jpeg = z.base64().startsWith('/9j/').min(136);

export const bodyRequestSchema = z.object({
  imageBase64: jpeg,
  dog: anatomySchema.extend({ breed: z.string().max(BREED_MAX).nullish() }).nullish(),
});

/** What the model is asked for. Field order matters: it commits to the cues before its impression. */
export const fullObservationSchema = z.object({
  subject: z.enum(['one_dog', 'several_dogs', 'no_dog']),
  photo: z.enum(['good', 'dark', 'blurred', 'too_far']).default('good'),
  state: z.enum(['awake', 'asleep']),
  earShape: z.enum([...EAR_SHAPES, 'unknown']),
  tailShape: z.enum([...TAIL_SHAPES, 'unknown']),
  cues: perPart({}),
  concern: z.enum(['none', ...CONCERNS]),
  impression: z.object({ mood: z.enum(MOODS), confidence: z.int().min(0).max(100) }),
});

/** With no dog in the photo there is nothing more to describe. */
export const modelObservationSchema = z.union([
  fullObservationSchema,
  z.object({ subject: z.literal('no_dog') }),
]);

type Full = z.infer<typeof fullObservationSchema>;
export type Impression = Full['impression'];
/** An owner's own observation has no impression. */
export type Observation = Omit<Full, 'impression'> & { impression?: Impression };

export const bodyReplySchema = resultSchema.extend({
  category: z.enum(MOODS).nullable(),
  ...evidenceSchema.shape,
  observation: fullObservationSchema.partial({ impression: true }),
});
