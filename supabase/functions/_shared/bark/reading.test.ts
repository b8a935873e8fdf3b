import * as fc from 'fast-check';
import { barkReplySchema } from '../contracts/bark.ts';
import { CLEAR_CONFIDENCE, SITUATIONS } from '../contracts/result.ts';
import { rankBark } from './ranking.ts';
import { GROWL_TIP, readBark } from './reading.ts';

const heard = (changes) => ({ loudness: -12, durationMs: 3_000, ...changes });

test.each([
  ['alert', { pitchHz: 380, tonality: 0.6, gapMs: 150 }],
  ['playful', { pitchHz: 800, tonality: 0.85, gapMs: 400 }],
  ['anxious', { pitchHz: 800, tonality: 0.85, gapMs: 400, situation: 'alone' }],
  ['anxious', { pitchHz: 350, tonality: 0.97, gapMs: null, lengthMs: 1_800 }],
  ['attention', { pitchHz: 600, tonality: 0.85, gapMs: 900 }],
  ['hungry', { pitchHz: 600, tonality: 0.85, gapMs: 900, situation: 'food' }],
  ['alert', { pitchHz: 380, tonality: 0.6, gapMs: 150, situation: 'food' }],
])('a clear %s for %j', (category, bark) => {
  const reading = readBark(heard(bark));
  expect(reading.category).toBe(category);
  expect(reading.confidence).toBeGreaterThanOrEqual(CLEAR_CONFIDENCE);
});

test('a tie is unclear', () => {
  expect(readBark(heard({ pitchHz: 800, tonality: 0.75, gapMs: 150 })).confidence).toBeLessThan(
    CLEAR_CONFIDENCE,
  );
});

test('what was not measured is not described', () => {
  expect(readBark(heard({ pitchHz: 380 })).explanation).toMatch(/^The sound was low\. /);
});

test('confidence is capped, hungry needs food, and a growl is never friendly', async () => {
  const barks = fc.record(
    {
      pitchHz: fc.integer({ min: 75, max: 1_200 }),
      tonality: fc.integer({ min: 40, max: 100 }).map((percent) => percent / 100),
      gapMs: fc.option(fc.nat(1_000)),
      lengthMs: fc.nat(1_000),
      situation: fc.constantFrom(...SITUATIONS),
    },
    { requiredKeys: ['pitchHz'] },
  );
  const holds = (bark) => {
    const { tip } = barkReplySchema.parse(readBark(bark));
    expect(tip === GROWL_TIP).toBe(bark.pitchHz < 250);
    for (const { category, confidence } of rankBark(bark)) {
      expect(confidence).toBeLessThanOrEqual(0.6);
      if (category === 'hungry') expect(bark.situation).toBe('food');
      if (bark.pitchHz < 250) expect(['alert', 'anxious']).toContain(category);
    }
  };
  await fc.assert(fc.property(barks.map(heard), holds), { numRuns: 400 });
});
