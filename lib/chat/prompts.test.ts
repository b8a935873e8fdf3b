import { subMonths } from 'date-fns/subMonths';
import { addDog, bodyScan } from '@/dev/jest/records';
import { chat } from '@/i18n/en/chat';
import { observe, TYPICAL_CUES } from '@shared/body/observation';
import { readBody } from '@shared/body/reading';
import { CONCERNS, MOODS, PARTS, visibleCues } from '@shared/body/vocabulary';
import { dayOf } from '../days';
import { bodyFinding } from '../scans/body';
import { saveScan } from '../scans/records';
import { triage } from '../triage/triage';
import { questionAbout, suggestPrompts } from './prompts';

const texts = async (dog) => (await suggestPrompts(dog)).map(({ text }) => text).join(' ');
const questionFor = (observation) =>
  questionAbout(bodyFinding(readBody(observation), { source: 'guided', situation: 'child', corrected: [] }));

test.each([
  [3, /puppy/],
  [10, /young dog/],
  [40, /loose lead/],
  [120, /older dog/],
])('prompts suit a dog of %i months', async (months, words) => {
  expect(await texts(await addDog('Pip', { birthDate: dayOf(subMonths(Date.now(), months)) }))).toMatch(
    words,
  );
});

test('prompts follow the latest scan only while it is clear and recent', async () => {
  const dog = await addDog();
  const scan = (mood, changes) => saveScan(bodyScan(dog.id, mood, changes), { alreadySpent: true });
  await scan('happy', { createdAt: subMonths(Date.now(), 1).getTime() });
  await scan('alert', { confidence: 0.2 });
  expect(await texts(dog)).not.toMatch(/scan/);
  await scan('anxious');
  expect(await texts(dog)).toMatch(/^The latest scan read Anxious/);
});

test('the app’s own questions raise no vet banner', () => {
  const readings = MOODS.flatMap((mood) =>
    PARTS.flatMap(visibleCues).map(({ part, value }) => observe({ ...TYPICAL_CUES[mood], [part]: value })),
  );
  const questions = [...Object.values(chat.prompts).flatMap(Object.values), ...readings.map(questionFor)];
  expect(questions.filter((question) => triage(question))).toEqual([]);
});

test.each(CONCERNS)('a question about a scan with %s is as urgent as the scan', (concern) => {
  const observation = { ...observe(TYPICAL_CUES.anxious), concern };
  expect(triage(questionFor(observation)) !== null).toBe(readBody(observation).flags.seeVet.when === 'now');
});
