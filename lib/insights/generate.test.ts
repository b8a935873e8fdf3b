import { addDog, bodyScan, rowsOf } from '@/dev/jest/records';
import { callFunction } from '../backend/functions';
import { write } from '../db';
import { Failure } from '../failure';
import { saveScan } from '../scans/records';
import { saveSettings } from '../settings/storage';
import { generateInsight, insightReadiness } from './generate';
import { describeMoodTrend, moodHistory } from './moods';
import { listInsights } from './records';

jest.mock('../backend/functions');

const march = (day, hour = 9) => new Date(2027, 2, day, hour).getTime();
const REPLY = { summary: 'Calm.', correlations: [], suggestions: ['Carry on.'], model: 'small' };

let dogId;
beforeEach(async () => {
  dogId = (await addDog()).id;
  await saveSettings({ aiOn: true });
  callFunction.mockReset().mockResolvedValue(REPLY);
});

const insert = (table, row) => write((sql) => sql.insert(table, { id: crypto.randomUUID(), dogId, ...row }));

async function addNotes(mood, ...days) {
  for (const day of days)
    await insert('diary_entries', {
      type: 'note',
      text: 'At Elm Road',
      mood,
      createdAt: march(day),
      updatedAt: 0,
    });
}

test('it takes three entries in the last seven days, and an unclear scan is not one', async () => {
  await addNotes('happy', 4, 5, 11);
  await saveScan(bodyScan(dogId, 'happy', { confidence: 0.3, createdAt: march(10) }), { alreadySpent: true });
  await generateInsight(dogId, march(11));
  expect(callFunction).not.toHaveBeenCalled();
  await addNotes(null, 9);
  expect(await insightReadiness(dogId, march(11))).toMatchObject({ entries: 3, ready: true });
});

test('the wait is seven calendar days for that dog, and a failure does not start it', async () => {
  await addNotes('happy', 9, 10, 11, 15, 16, 17);
  callFunction.mockRejectedValueOnce(new Failure('offline'));
  await expect(generateInsight(dogId, march(11))).rejects.toMatchObject({ kind: 'offline' });

  await Promise.all([generateInsight(dogId, march(11, 23)), generateInsight(dogId, march(11, 23))]);
  expect(await listInsights(dogId)).toMatchObject([
    { weekStart: '2027-03-05', source: 'ai', suggestions: ['Carry on.'] },
  ]);
  expect(await insightReadiness(dogId, march(17, 23))).toMatchObject({ nextOn: '2027-03-18', ready: false });
  expect(await insightReadiness(dogId, march(18, 0))).toMatchObject({ nextOn: null, ready: true });
  expect(await insightReadiness((await addDog('Juno')).id, march(12))).toMatchObject({ nextOn: null });
});

test('the only text in a request is its dates, and a walk counts on the day that it ended', async () => {
  await addNotes('happy', 9, 10, 11);
  const walk = { distanceM: 900, durationS: 7200, movingS: 1500, routePolyline: '_p~iF~ps|U' };
  await insert('walks', { ...walk, status: 'completed', startedAt: march(9, 23), endedAt: march(10, 1) });
  await generateInsight(dogId, march(11));

  const body = callFunction.mock.calls[0][1];
  expect(JSON.stringify(body).match(/:"[^"]*"/g)).toEqual(body.days.map(({ date }) => `:"${date}"`));
  expect(body.days.slice(4, 6)).toMatchObject([
    { date: '2027-03-09', walks: null, walkMinutes: null, meals: null },
    { date: '2027-03-10', walks: 1, walkMinutes: 25, moods: { happy: 1 } },
  ]);
});

test('with AI off, rules answer on the phone and nothing is sent', async () => {
  await saveSettings({ aiOn: false });
  await addNotes('tired', 9, 10, 11);
  await generateInsight(dogId, march(11));
  expect(callFunction).not.toHaveBeenCalled();
  expect(await rowsOf('insights')).toMatchObject([
    { source: 'rules', summary: expect.stringMatching(/^Tired/) },
  ]);
});

test('a mood trend sets each range against the one before', async () => {
  await addNotes('anxious', 1, 2, 3, 5);
  await addNotes('happy', 4, 9, 10, 11);
  const history = await moodHistory(dogId, march(11));
  expect(describeMoodTrend(history, 7)).toBe(
    'Happy came up most, in 3 of 4 moods. In the 7 days before, it was 1 of 4.',
  );
  expect(describeMoodTrend(history, 30)).toBe('Moods were mixed. None leads among the 8 logged.');
});
