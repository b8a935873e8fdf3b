import { joinWav, toPcm } from './wav';

export const WHISTLE_HZ = { min: 10_000, max: 25_000, step: 500 } as const;
export const WHISTLE_PRESETS = [12_000, 16_000, 20_000];
export const WHISTLE_MODES = ['continuous', 'pulse'] as const;
export const WHISTLE_SECONDS = 60;

export interface Whistle {
  hz: number;
  mode: (typeof WHISTLE_MODES)[number];
}

const PULSE_SECONDS = 0.3;
/** It holds whole cycles at every step of the slider, and whole samples at every usual rate. */
const BLOCK_SECONDS = 0.02;
const EDGE_SECONDS = 0.008;
/** Room for a resampler to overshoot: a clipped tone would gain lower ones that people hear. */
const PEAK = 0.8;

/** At or above half the sample rate, a sine would fold down to a lower pitch. */
export const isPlayable = (hz: number, sampleRate: number) => hz < sampleRate / 2;

const repeat = (times: number, blocks: Int16Array[]) =>
  Array.from({ length: Math.round(times) }, () => blocks).flat();

/**
 * The whole minute as one WAV file, so it has no loop to click and ends without a timer.
 * Only four short blocks are computed; the file is made of their copies.
 */
export function whistleWav({ hz, mode }: Whistle, sampleRate: number) {
  const peak = isPlayable(hz, sampleRate) ? PEAK : 0;
  const block = (gainAt: (time: number) => number) =>
    toPcm(
      Float32Array.from({ length: Math.round(BLOCK_SECONDS * sampleRate) }, (_, index) => {
        const time = index / sampleRate;
        return peak * gainAt(time) * Math.sin(2 * Math.PI * hz * time);
      }),
    );
  const rise = (time: number) => Math.sin((Math.PI / 2) * Math.min(1, time / EDGE_SECONDS)) ** 2;
  const steady = (seconds: number, gain: number) => repeat(seconds / BLOCK_SECONDS, [block(() => gain)]);
  const tone = (seconds: number) => [
    block(rise),
    ...steady(seconds - 2 * BLOCK_SECONDS, 1),
    block((time) => rise(BLOCK_SECONDS - time)),
  ];

  if (mode === 'continuous') return joinWav(tone(WHISTLE_SECONDS), sampleRate);
  const beat = [...tone(PULSE_SECONDS), ...steady(PULSE_SECONDS, 0)];
  return joinWav(repeat(WHISTLE_SECONDS / (2 * PULSE_SECONDS), beat), sampleRate);
}
