import type { Observation } from '../contracts/body.ts';
import { type Cue, type CueSet, HIDDEN, type Mood, PARTS } from './vocabulary.ts';

/** An observation made by the owner. A part that is left out was not seen. */
export function observe(seen: CueSet, concern: Observation['concern'] = 'none'): Observation {
  const cues = PARTS.map((part) => {
    const value = seen[part] ?? HIDDEN;
    return [part, { value, clear: value !== HIDDEN }];
  });
  return {
    subject: 'one_dog',
    photo: 'good',
    state: 'awake',
    earShape: 'unknown',
    tailShape: 'unknown',
    cues: Object.fromEntries(cues),
    concern,
  };
}

/** The model formed its impression from the cue it got wrong, so a correction drops the impression. */
export function correct(observation: Observation, { part, value }: Cue): Observation {
  const cues = { ...observation.cues, [part]: { value, clear: value !== HIDDEN } };
  return { ...observation, cues, impression: undefined };
}

/** How each mood looks in a textbook. */
export const TYPICAL_CUES: Record<Mood, CueSet> = {
  happy: {
    ears: 'relaxed',
    tail: 'loose',
    posture: 'loose',
    eyes: 'soft',
    mouth: 'open_loose',
    head: 'level',
  },
  anxious: {
    ears: 'flat',
    tail: 'tucked',
    posture: 'crouched',
    eyes: 'worried',
    mouth: 'tight',
    head: 'lowered',
  },
  curious: {
    ears: 'forward',
    tail: 'level',
    posture: 'paw_lift',
    eyes: 'attentive',
    mouth: 'closed_soft',
    head: 'tilted',
  },
  alert: {
    ears: 'pricked',
    tail: 'high',
    posture: 'forward',
    eyes: 'attentive',
    mouth: 'closed_soft',
    head: 'raised',
  },
};
