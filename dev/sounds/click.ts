import { seeded, TURN } from './loop';

export const CLICK_RATE = 48_000;
const RINGING_HZ = [2350, 3400, 5100, 7300];

/** The snap of a steel tongue in a small box. It starts on the first sample and is over in 30 ms. */
export function click(): Float32Array {
  const random = seeded('click');
  const samples = Float32Array.from({ length: 0.12 * CLICK_RATE }, (_, index) => {
    const time = index / CLICK_RATE;
    const ring = RINGING_HZ.reduce(
      (sum, hz) => sum + Math.sin(TURN * hz * time) * Math.exp((-time * hz) / 14),
      0,
    );
    return ring + random(-1.5, 1.5) * Math.exp(-time / 0.0015);
  });
  return samples.map((sample) => 0.9 * Math.tanh(sample));
}
