import { isPlayable, WHISTLE_HZ, WHISTLE_MODES, whistleWav } from './whistle';

const { min, max, step } = WHISTLE_HZ;
const STEPS = Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);
// Jest makes each look-up of a global slow.
const { abs } = Math;

const samplesOf = (hz, mode, rate) => new Int16Array(whistleWav({ hz, mode }, rate).buffer, 44);
const peakOf = (samples) =>
  samples.reduce((peak, sample) => (abs(sample) > peak ? abs(sample) : peak), 0) / 32767;

/** From the number of upward zero crossings. */
function frequencyOf(samples, rate) {
  let cycles = 0;
  for (let at = 1; at < samples.length; at++) if (samples[at - 1] < 0 && samples[at] >= 0) cycles++;
  return (cycles * rate) / samples.length;
}

/** Two samples of a sine predict the next. This is the worst miss, which a click or a hard edge makes large. */
function worstJump(samples, hz, rate) {
  const turn = 2 * Math.cos((2 * Math.PI * hz) / rate);
  let [worst, older, old] = [0, 0, 0];
  for (let at = 0; at < samples.length + 2; at++) {
    const sample = at < samples.length ? samples[at] : 0;
    const miss = abs(sample - turn * old + older);
    if (miss > worst) worst = miss;
    older = old;
    old = sample;
  }
  return worst / 32767;
}

test('the slider has 31 steps, from 10 to 25 kHz', () => {
  expect([STEPS.length, STEPS[0], STEPS.at(-1)]).toEqual([31, 10_000, 25_000]);
});

describe.each([44_100, 48_000, 96_000])('at %i samples a second', (rate) => {
  const playable = STEPS.filter((hz) => 2 * hz < rate);

  test.each(playable)('%i Hz is a minute of one sine with soft edges', (hz) => {
    const samples = samplesOf(hz, 'continuous', rate);
    expect(samples.length).toBe(60 * rate);
    expect(abs(frequencyOf(samples, rate) / hz - 1)).toBeLessThan(0.001);
    expect(worstJump(samples, hz, rate)).toBeLessThan(0.01);
  });

  test.each(playable)('%i Hz pulses 0.3 s on and 0.3 s off', (hz) => {
    const samples = samplesOf(hz, 'pulse', rate);
    expect(samples.length).toBe(60 * rate);
    expect(worstJump(samples, hz, rate)).toBeLessThan(0.01);
    const beats = Array.from({ length: 100 }, (_, beat) => {
      const during = (...times) =>
        samples.subarray(...times.map((time) => Math.round((0.6 * beat + time) * rate)));
      return {
        inTune: abs(frequencyOf(during(0.01, 0.29), rate) / hz - 1) < 0.001,
        fillsItsTime: peakOf(during(0, 0.001)) > 0 && peakOf(during(0.299, 0.3)) > 0,
        loud: peakOf(during(0.01, 0.02)) > 0.65,
        rests: during(0.3, 0.6).every((sample) => sample === 0),
      };
    });
    expect(beats).toEqual(Array(100).fill({ inTune: true, fillsItsTime: true, loud: true, rests: true }));
  });
});

test.each([44_100, 48_000])('at or above half of %i, there is silence and no folded tone', (rate) => {
  const tooHigh = STEPS.filter((hz) => !isPlayable(hz, rate));
  expect(tooHigh).toEqual(STEPS.filter((hz) => 2 * hz >= rate));
  for (const hz of tooHigh) {
    for (const mode of WHISTLE_MODES)
      expect(samplesOf(hz, mode, rate).some((sample) => sample !== 0)).toBe(false);
  }
});
