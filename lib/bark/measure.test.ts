import * as fc from 'fast-check';
import { synthBarks } from '@/dev/bark/synth';
import { readWav } from '@/dev/bark/wav-file';
import { outsideCases, outsideFile } from '@/dev/outside-data';
import { measuresSchema } from '@shared/contracts/bark';
import { barkCuesSchema } from '../scans/bark';
import { measureBark } from './measure';

const measure = (options) => measureBark(synthBarks(options)).measures;
const steady = (hz) => ({
  samples: Float32Array.from({ length: 32_000 }, (_, at) => 0.2 * Math.sin((2 * Math.PI * hz * at) / 16_000)),
  sampleRate: 16_000,
});

test.each([16_000, 22_050, 44_100, 48_000])(
  'pitch is within 2%% from a growl to a yelp at %i Hz',
  (sampleRate) => {
    for (const pitchHz of [90, 160, 420, 750, 1_100, 1_500]) {
      expect(Math.abs(measure({ pitchHz, sampleRate, seconds: 1 }).pitchHz / pitchHz - 1)).toBeLessThan(0.02);
    }
  },
);

test('barks are counted and timed', () => {
  const { count, gapMs, lengthMs, durationMs } = measure({ seconds: 3, lengthMs: 150, gapMs: 450 });
  expect([count, durationMs]).toEqual([5, 3_000]);
  expect(Math.abs(gapMs - 450)).toBeLessThanOrEqual(20);
  expect(Math.abs(lengthMs - 150)).toBeLessThanOrEqual(20);
  expect(measure({ gapMs: 5_000 })).toMatchObject({ count: 1, gapMs: null });
});

test('a tenth of the amplitude is 20 dB quieter, and changes nothing else', () => {
  const near = measure({ gain: 0.5 });
  expect(measure({ gain: 0.05 })).toEqual({ ...near, loudness: near.loudness - 20 });
});

test('tonality falls as hiss replaces the voice, and hiss alone has no pitch', () => {
  expect(measure({ noise: 0 }).tonality).toBeGreaterThan(0.95);
  expect(measure({ noise: 0.65 }).tonality).toBeLessThan(0.7);
  expect(measure({ noise: 1 }).pitchHz).toBeNull();
});

test('a knock on the phone neither hides distant barks nor counts as one', () => {
  const knocked = (gain) => {
    const sound = synthBarks({ gain });
    sound.samples.set(synthBarks({ noise: 1, gain: 1 }).samples.subarray(6_000, 6_900), 16_320);
    return measureBark(sound);
  };
  const { count, loudness } = measure({ gain: 0.05 });
  expect(knocked(0.05).measures).toMatchObject({ pitchHz: 420, count, loudness });
  expect(knocked(0)).toBe('bark_not_heard');
});

test('a mains hum is no voice, but a howl that fills the recording is', () => {
  expect(measureBark(steady(100)).measures.pitchHz).toBeNull();
  expect(measureBark(steady(400)).measures).toMatchObject({ pitchHz: 400, count: 1, lengthMs: 2_000 });
});

test('under a second is too short, and a quiet room or a stuck microphone is not heard', () => {
  expect(measureBark(synthBarks({ seconds: 0.999 }))).toBe('bark_too_short');
  expect(measureBark(synthBarks({ gain: 0.003 }))).toBe('bark_not_heard');
  expect(measureBark({ samples: new Float32Array(16_000).fill(0.3), sampleRate: 8_000 })).toBe(
    'bark_not_heard',
  );
});

test('whatever is measured can be sent and saved', async () => {
  const share = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
  const sounds = fc.record({
    seconds: fc.constantFrom(1, 1.37, 15),
    pitchHz: fc.integer({ min: 20, max: 4_000 }),
    lengthMs: fc.integer({ min: 5, max: 3_000 }),
    gapMs: fc.integer({ min: 0, max: 300 }),
    noise: share,
    gain: share.map((value) => 4 * value),
  });
  const fits = (options) => {
    const heard = measureBark(synthBarks({ ...options, sampleRate: 8_000 }));
    if (heard === 'bark_not_heard') return;
    barkCuesSchema.parse({ ...measuresSchema.parse(heard.measures), outline: heard.outline });
  };
  fits({ seconds: 15, lengthMs: 40, gapMs: 60 });
  await fc.assert(fc.property(sounds, fits), { numRuns: 15 });
});

describe('real recordings, where they are at hand', () => {
  const cases = outsideCases('bark');
  const withData = cases.length ? test : test.skip;
  const pitchIn = (file) => measureBark(readWav(outsideFile(`bark/${file}`))).measures.pitchHz;

  withData('pitch agrees with Praat', () => {
    const close = cases.filter(({ input, pitchHz }) => Math.abs(pitchIn(input.wav) / pitchHz - 1) <= 0.05);
    expect(close.length / cases.length).toBeGreaterThanOrEqual(0.85);
  });

  withData.each(['rain_1-17367-A', 'room_tone', 'restaurant', 'clock_tick_1-35687-A'])(
    '%s has no voice',
    (name) => {
      expect(pitchIn(`other-sounds/${name}.wav`)).toBeNull();
    },
  );
});
