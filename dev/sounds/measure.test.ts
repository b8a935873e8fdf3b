import { faultsOf, measureLoop } from './measure';

const RATE = 16_000;
/** By ITU-R BS.1770, a sine of 1 kHz that peaks at -18 dB is -21 LUFS. */
const CYCLE = Array.from({ length: 16 }, (_, index) => 10 ** (-18 / 20) * Math.sin((Math.PI * index) / 8));
const tone = Float32Array.from({ length: 2 * RATE }, (_, index) => CYCLE[index % 16]);

test.each([
  ['a steady tone', tone, []],
  ['a quieter one', tone.map((sample) => 0.9 * sample), ['is louder or quieter than the others']],
  ['one cut in mid-wave', tone.slice(4), ['clicks at the seam']],
  [
    'one that fades in',
    tone.map((sample, index) => sample * Math.min(1, index / 320)),
    ['clicks at the seam', 'has a gap at the seam'],
  ],
])('the track check finds the faults of two seconds of %s', (_, samples, faults) => {
  expect(faultsOf(measureLoop(samples, RATE))).toEqual(['is under 45 s', ...faults]);
});
