import { barkFinding } from '@/lib/scans/bark';
import { bodyFinding } from '@/lib/scans/body';
import { readBark } from '@shared/bark/reading';
import { observe, TYPICAL_CUES } from '@shared/body/observation';
import { readBody } from '@shared/body/reading';
import type { Mood } from '@shared/body/vocabulary';
import type { Anatomy } from '@shared/contracts/dog';
import { type Situation, STAND_IN_MODEL } from '@shared/contracts/result';

const SOUNDS = {
  yips: { pitchHz: 780, loudness: -12, count: 5, lengthMs: 160, gapMs: 520, tonality: 0.8 },
  volley: { pitchHz: 360, loudness: -6, count: 8, lengthMs: 190, gapMs: 170, tonality: 0.5 },
  woofs: { pitchHz: 540, loudness: -10, count: 3, lengthMs: 220, gapMs: 1600, tonality: 0.8 },
  whine: { pitchHz: 910, loudness: -22, count: 3, lengthMs: 1100, gapMs: 1200, tonality: 0.96 },
};
export type Sound = keyof typeof SOUNDS;

const BARS = 60;

/** Made-up measurements, read by the real rules. */
export function sampleBark(sound: Sound, situation: Situation | null = null) {
  const { count, lengthMs, gapMs } = SOUNDS[sound];
  const measures = { ...SOUNDS[sound], durationMs: count * (lengthMs + gapMs) };
  const outline = Array.from({ length: BARS }, (_, bar) => {
    const intoBark = ((((bar + 0.5) * measures.durationMs) / BARS) % (lengthMs + gapMs)) - gapMs / 2;
    const height = intoBark > 0 && intoBark < lengthMs ? Math.sin((Math.PI * intoBark) / lengthMs) : 0;
    return Math.round(5 + 90 * height) / 100;
  });
  const reply = { ...readBark({ ...measures, situation }), model: STAND_IN_MODEL };
  return barkFinding(reply, { measures, outline }, situation);
}

/** Textbook cues, read by the real rules. */
export const sampleBody = (dog: Anatomy & { name: string }, mood: Mood, situation: Situation | null = null) =>
  bodyFinding(readBody(observe(TYPICAL_CUES[mood]), { ...dog, situation }), {
    source: 'demo',
    situation,
    corrected: [],
  });
