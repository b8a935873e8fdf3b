import { z } from 'zod';
import { CONCERNS, CUE_VALUES, type Part } from '../body/vocabulary.ts';
import { EAR_SHAPES, TAIL_SHAPES } from './dog.ts';

/** One `{value, clear}` for each part of the dog, with any further fields. */
export function perPart<More extends z.ZodRawShape>(more: More) {
  const cue = <P extends Part>(part: P) =>
    z.object({ value: z.enum(CUE_VALUES[part]), clear: z.boolean(), ...more });
  return z.object({
    ears: cue('ears'),
    tail: cue('tail'),
    posture: cue('posture'),
    eyes: cue('eyes'),
    mouth: cue('mouth'),
    head: cue('head'),
    hackles: cue('hackles'),
  });
}

export const anatomySchema = z.object({
  earShape: z.enum(EAR_SHAPES).nullish(),
  tailShape: z.enum(TAIL_SHAPES).nullish(),
});

const roleSchema = z.enum(['supports', 'against', 'neutral', 'anatomy', 'hidden']);
export type Role = z.infer<typeof roleSchema>;

/** What stands behind a reading's mood. */
export const evidenceSchema = z.object({
  cues: perPart({ role: roleSchema, note: z.string() }),
  flags: z.object({
    giveSpace: z.boolean(),
    seeVet: z.object({ concern: z.enum(CONCERNS), when: z.enum(['now', 'today']) }).nullable(),
  }),
  anatomy: anatomySchema,
});
export type Findings = z.infer<typeof evidenceSchema>['cues'];
export type Flags = z.infer<typeof evidenceSchema>['flags'];
