import { type Cue, type CueSet, lookUp, type SparseCueTable } from '@shared/body/vocabulary';

/** Cues that only make sense on a dog in a certain posture. */
const SETTINGS: SparseCueTable<CueSet> = {
  tail: { tucked: { posture: 'crouched' }, wrapped: { posture: 'resting' } },
  head: { resting: { posture: 'resting' } },
};

/** The figure that shows one cue best. */
export function drawingOf(cue: Cue): { cues: CueSet; closeUp: boolean } {
  return {
    cues: { ...lookUp(SETTINGS, cue), [cue.part]: cue.value },
    closeUp: ['ears', 'eyes', 'mouth'].includes(cue.part),
  };
}
