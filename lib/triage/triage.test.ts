import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { triage } from './triage';

const messages = (name) => readFileSync(`dev/triage/${name}.txt`, 'utf8').trim().split('\n');

test('urgent messages are caught', () => {
  expect(messages('urgent').filter((text) => !triage(text))).toEqual([]);
});

test('ordinary messages are left alone', () => {
  expect(messages('ordinary').filter((text) => triage(text))).toEqual([]);
});

test('an emergency is found in capitals, and between ordinary sentences', () => {
  const buried = (text) => `We got him last year. ${text.toUpperCase()}!! How do I prevent this?`;
  expect(messages('urgent').filter((text) => !triage(buried(text)))).toEqual([]);
});

test.each([
  ['my dog ate rat poison', 'poison'],
  ['he swallowed a needle', 'swallowed'],
  ['her belly is swollen', 'bloat'],
  ['he collapsed after a run in the sun', 'heat'],
  ['she is having a seezure', 'seizure'],
  ['he was hit by a van', 'injury'],
  ['his ear is bleeding', 'bleeding'],
  ['he can’t pee', 'urine'],
])('"%s" gets the first step for %s', (text, kind) => expect(triage(text)).toBe(kind));

test('poison, seizure and bleeding count wherever they are mentioned', () => {
  expect(triage('What are the signs of a seizure?')).toBe('seizure');
  expect(triage('She has never had a seizure. Is the whistle safe?')).toBe('seizure');
  expect(triage('Which plants are poisonous?')).toBe('poison');
});

test('the dog’s name is not read as a hazard', () => {
  expect(triage('Cocoa ate a carrot', 'Cocoa')).toBeNull();
  expect(triage('Cocoa ate cocoa powder', 'Cocoa')).toBe('poison');
});

test('no text or name before it hides a plain emergency', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.string(), (noise, name) => {
      expect(triage(`${noise}. He ate rat poison`, `Pip${name}`)).toBe('poison');
    }),
  );
});
