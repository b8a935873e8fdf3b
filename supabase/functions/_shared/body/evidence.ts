import type { Observation } from '../contracts/body.ts';
import type { Anatomy } from '../contracts/dog.ts';
import type { Role } from '../contracts/evidence.ts';
import { expressiveness } from './anatomy.ts';
import { type Cue, HIDDEN, lookUp, type Mood, MOODS, PARTS } from './vocabulary.ts';
import { type Meaning, MEANINGS } from './weights.ts';

export interface Evidence extends Cue {
  clear: boolean;
  meaning: Meaning;
  /** 1 when plainly seen, a half when unclear, 0 when hidden. */
  sight: number;
  /** Sight, less whatever this dog's anatomy takes away. */
  strength: number;
}

export function gatherEvidence({ cues }: Observation, anatomy: Anatomy): Evidence[] {
  return PARTS.map((part) => {
    const cue = { part, ...cues[part] };
    const sight = cue.value === HIDDEN ? 0 : cue.clear ? 1 : 0.5;
    const strength = sight * expressiveness(cue, anatomy);
    return { ...cue, sight, strength, meaning: (strength > 0 && lookUp(MEANINGS, cue)) || {} };
  });
}

export const total = (evidence: Evidence[], amount: (cue: Evidence) => number) =>
  evidence.reduce((sum, cue) => sum + amount(cue), 0);

/** How hard one cue pulls towards a mood, or away from it. */
export const pull = (cue: Evidence, mood: Mood) => (cue.meaning[mood] ?? 0) * cue.strength;

export function roleOf({ meaning, sight, strength }: Evidence, mood: Mood | null): Role {
  if (sight === 0) return 'hidden';
  if (strength === 0) return 'anatomy';
  if (!mood) return 'neutral';
  const weight = meaning[mood] ?? 0;
  if (weight !== 0) return weight > 0 ? 'supports' : 'against';
  // A happy dog can be interested too, but any sign of unease counts against Happy.
  const pointsElsewhere =
    mood === 'happy'
      ? (meaning.anxious ?? 0) > 0 || (meaning.alert ?? 0) > 1
      : MOODS.some((other) => (meaning[other] ?? 0) > 1);
  return pointsElsewhere ? 'against' : 'neutral';
}
