import { quantile } from './quantile';

/** Mono samples from -1 to 1. */
export interface Sound {
  samples: Float32Array;
  sampleRate: number;
}

export const STEP_MS = 10;
/** Anything this brief is a click, or a knock on the phone. */
export const CLICK_MS = 30;
const FLOOR_DB = -100;
/** A level needs only a few thousand samples a second, and a phone has no JIT to read them all quickly. */
const READ_RATE = 4_000;
/** The level that a waveform draws as flat. */
const FLAT_DB = -60;

export const durationOf = ({ samples, sampleRate }: Sound) => (1000 * samples.length) / sampleRate;

/** The level of every 10 ms, in dB below full scale. Each step's offset is removed, and rumble with it. */
export function levelsOf(sound: Sound): number[] {
  const { samples, sampleRate } = sound;
  const step = (sampleRate * STEP_MS) / 1000;
  const stride = Math.max(1, Math.floor(sampleRate / READ_RATE));
  const reads = Math.floor(step / stride);
  return Array.from({ length: Math.floor(durationOf(sound) / STEP_MS) }, (_, index) => {
    let sum = 0;
    let squares = 0;
    for (let at = Math.floor(index * step), end = at + reads * stride; at < end; at += stride) {
      const sample = samples[at] ?? 0;
      sum += sample;
      squares += sample * sample;
    }
    const power = squares / reads - (sum / reads) ** 2;
    return power > 0 ? Math.max(FLOOR_DB, Math.min(0, 10 * Math.log10(power))) : FLOOR_DB;
  });
}

/** The highest level that is reached for longer than a click. */
export const peakOf = (levels: number[]) =>
  quantile(levels, 1 - (CLICK_MS / STEP_MS + 0.5) / levels.length) ?? FLOOR_DB;

/** Waveform bars from 0 to 1, each as high as the loudest level under it. */
export const barsOf = (levels: number[], bars: number) =>
  Array.from({ length: bars }, (_, index) => {
    const share = levels.length / bars;
    const loudest = Math.max(FLAT_DB, ...levels.slice(index * share, (index + 1) * share));
    return Math.round(100 * (1 - loudest / FLAT_DB) ** 2) / 100;
  });
