import type { Observation } from '../contracts/body.ts';
import type { Flags } from '../contracts/evidence.ts';
import { type Evidence, total } from './evidence.ts';
import type { Concern } from './vocabulary.ts';

const CANNOT_WAIT: Concern[] = ['head_pressing', 'swollen_belly', 'laboured_breathing', 'collapse'];

/** Flags depend on what was seen alone, never on the mood or its confidence. */
export function raiseFlags(evidence: Evidence[], concern: Observation['concern']): Flags {
  return {
    giveSpace: total(evidence, (cue) => (cue.meaning.warning ?? 0) * cue.sight) >= 1,
    seeVet: concern === 'none' ? null : { concern, when: CANNOT_WAIT.includes(concern) ? 'now' : 'today' },
  };
}
