import { BARK_MS, type Measures } from '@shared/contracts/bark';
import { barsOf, durationOf, levelsOf, peakOf, type Sound } from './levels';
import { rhythmOf } from './rhythm';
import { voiceOf } from './voice';

const SILENCE_DB = -50;
export const WAVEFORM_BARS = 50;

export interface Recording {
  sound: Sound;
  measures: Measures;
  outline: number[];
}

/** Why a recording is not worth sending. */
type Rejection = 'bark_too_short' | 'bark_not_heard';

export function measureBark(sound: Sound): Recording | Rejection {
  const durationMs = Math.floor(durationOf(sound));
  if (durationMs < BARK_MS.shortest) return 'bark_too_short';
  const levels = levelsOf(sound);
  const loudness = Math.floor(peakOf(levels));
  const rhythm = rhythmOf(levels);
  if (loudness < SILENCE_DB || rhythm.count === 0) return 'bark_not_heard';
  return {
    sound,
    measures: { durationMs, loudness, ...voiceOf(sound, levels), ...rhythm },
    outline: barsOf(levels, WAVEFORM_BARS),
  };
}
