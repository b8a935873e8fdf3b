import * as fc from 'fast-check';
import { bodyReplySchema } from '../contracts/body.ts';
import { EAR_SHAPES, TAIL_SHAPES } from '../contracts/dog.ts';
import { SITUATIONS } from '../contracts/result.ts';
import { correct, observe, TYPICAL_CUES } from './observation.ts';
import { readBody } from './reading.ts';
import { CONCERNS, CUE_VALUES, MOODS, PARTS } from './vocabulary.ts';

const oneOf = (values) => fc.constantFrom(...values);
const observations = fc.record({
  subject: oneOf(['one_dog', 'one_dog', 'one_dog', 'one_dog', 'several_dogs', 'no_dog']),
  photo: oneOf([...Array(12).fill('good'), 'dark', 'blurred', 'too_far']),
  state: oneOf([...Array(6).fill('awake'), 'asleep']),
  earShape: oneOf([...EAR_SHAPES, 'unknown']),
  tailShape: oneOf([...TAIL_SHAPES, 'unknown']),
  cues: fc.record(
    Object.fromEntries(
      PARTS.map((part) => [part, fc.record({ value: oneOf(CUE_VALUES[part]), clear: fc.boolean() })]),
    ),
  ),
  concern: oneOf([...Array(12).fill('none'), ...CONCERNS]),
  impression: fc.option(fc.record({ mood: oneOf(MOODS), confidence: fc.nat(100) }), { nil: undefined }),
});
const seenAs = (mood, cues = {}, confidence = 85) => ({
  ...observe({ ...TYPICAL_CUES[mood], ...cues }),
  impression: { mood, confidence },
});
const withCue = (observation, part, cue) => ({ ...observation, cues: { ...observation.cues, [part]: cue } });
const always = (...args) => fc.assert(fc.property(...args), { seed: 2027, numRuns: 2000 });

const VETOES = [
  ['tail', 'tucked'],
  ['posture', 'crouched'],
  ['posture', 'rigid'],
  ['posture', 'lying_tense'],
  ['eyes', 'whale'],
  ['eyes', 'hard'],
  ['mouth', 'teeth_bared'],
  ['hackles', 'raised'],
];

describe('for any observation', () => {
  test('the reading is valid, never certain, and makes no promise of safety', () =>
    always(observations, (observation) => {
      const reading = readBody(observation);
      expect(bodyReplySchema.safeParse({ ...reading, model: 'any' }).error).toBeUndefined();
      expect(reading.confidence).toBeLessThan(1);
      expect(reading.category === null).toBe(reading.obstacle !== null);
      expect(reading.explanation + reading.tip).not.toMatch(/\bsafe\b|\bwag|[{!]|undefined/);
    }));

  test('no veto cue yields Happy, even half seen on an otherwise happy dog', () =>
    always(
      fc.oneof(observations, fc.constant(seenAs('happy', {}, 100))),
      oneOf(VETOES),
      fc.boolean(),
      (observation, [part, value], clear) => {
        expect(
          readBody(withCue(observation, part, { value, clear }), { tailShape: 'long' }).category,
        ).not.toBe('happy');
      },
    ));

  test('one visible cue is never clear', () =>
    always(observations, oneOf(PARTS), (observation, part) => {
      const lone = withCue({ ...observation, cues: observe({}).cues }, part, observation.cues[part]);
      expect(readBody(lone).confidence).toBeLessThan(0.4);
    }));

  test('bared teeth ask for space, and a concern for a vet', () =>
    always(observations, fc.boolean(), (observation, clear) => {
      const { flags } = readBody(withCue(observation, 'mouth', { value: 'teeth_bared', clear }));
      expect(flags.giveSpace).toBe(true);
      expect(flags.seeVet?.concern ?? 'none').toBe(observation.concern);
    }));

  test('the situation changes nothing but the tip', () =>
    always(observations, oneOf(SITUATIONS), (observation, situation) => {
      expect({ ...readBody(observation, { situation }), tip: '' }).toEqual({
        ...readBody(observation),
        tip: '',
      });
    }));
});

test.each(MOODS)('textbook %s is clear from the cues alone', (mood) => {
  const { category, confidence } = readBody(observe(TYPICAL_CUES[mood]));
  expect(category).toBe(mood);
  expect(confidence).toBeGreaterThan(0.6);
});

test('hidden and conflicting cues lower the confidence', () => {
  const whole = readBody(seenAs('happy')).confidence;
  expect(readBody(seenAs('happy', { tail: 'not_visible' })).confidence).toBeLessThan(whole);
  expect(readBody(seenAs('happy', { ears: 'back' })).confidence).toBeLessThan(whole);
});

test('an open mouth alone is not a clear Happy', () => {
  const grin = {
    ...observe({ mouth: 'open_loose', posture: 'neutral', head: 'level' }),
    impression: { mood: 'happy', confidence: 99 },
  };
  expect(readBody(grin).confidence).toBeLessThan(0.4);
});

test.each([
  ['ears', 'pricked', { earShape: 'cropped' }],
  ['tail', 'high', { tailShape: 'curled' }],
  ['tail', 'low', { tailShape: 'low_set' }],
  ['tail', 'tucked', { tailShape: 'docked' }],
])('%s %s means nothing when the profile says %o, whatever the model guessed', (part, value, profile) => {
  const reading = readBody(
    { ...seenAs('happy', { [part]: value }), earShape: 'upright', tailShape: 'long' },
    profile,
  );
  expect([reading.category, reading.cues[part].role]).toEqual(['happy', 'anatomy']);
});

test('after a correction the cues decide', () => {
  const misread = { ...seenAs('curious'), impression: { mood: 'alert', confidence: 80 } };
  expect(readBody(misread).category).toBe('alert');
  expect(readBody(correct(misread, { part: 'posture', value: 'investigating' })).category).toBe('curious');
});

test('the tip follows the strongest cue, and a name stays text', () => {
  const { tip } = readBody(seenAs('alert', { mouth: 'teeth_bared' }), { name: '$& {dog}' });
  expect(tip).toContain('it is how $& {dog} avoids a bite');
});

test('a collapsed dog that looks asleep is sent to a vet, not left to nap', () => {
  const reading = readBody({ ...observe({}, 'collapse'), state: 'asleep' });
  expect(reading).toMatchObject({ category: null, flags: { seeVet: { when: 'now' } } });
  expect(reading.tip).toMatch(/call a vet/);
});
