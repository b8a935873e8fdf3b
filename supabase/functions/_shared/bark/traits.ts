import type { BarkRequest } from '../contracts/bark.ts';

function pitchTrait(hz: number) {
  if (hz < 250) return 'deep';
  if (hz < 500) return 'low';
  return hz < 700 ? 'middle' : 'high';
}

function toneTrait(tonality: number) {
  if (tonality < 0.7) return 'harsh';
  if (tonality < 0.8) return 'rough';
  return tonality < 0.92 ? 'clear' : 'pure';
}

function paceTrait(gapMs: number | null) {
  if (gapMs === null) return 'single';
  if (gapMs < 300) return 'fast';
  return gapMs < 600 ? 'steady' : 'spaced';
}

/** Puts each measurement in a band. One that was not measured has none. */
export const traitsOf = ({ pitchHz, tonality, gapMs, lengthMs = 0 }: BarkRequest) =>
  ({
    pitch: pitchHz === null ? null : pitchTrait(pitchHz),
    tone: tonality === undefined ? null : toneTrait(tonality),
    length: lengthMs >= 600 ? 'long' : null,
    pace: gapMs === undefined ? null : paceTrait(gapMs),
  }) as const;

export const listTraits = (bark: BarkRequest) =>
  Object.values(traitsOf(bark)).filter((trait) => trait !== null);

export type Trait = ReturnType<typeof listTraits>[number];

export const mayBeGrowl = (bark: BarkRequest) => traitsOf(bark).pitch === 'deep';
