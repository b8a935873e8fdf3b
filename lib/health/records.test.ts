import { addDog, failNext, rowsOf } from '@/dev/jest/records';
import { healthOverview } from './overview';
import { deleteHealthEntry, HISTORY_PAGE, listHealth, recentEntries, saveHealthEntry } from './records';
import { intakeTrend, weightTrend } from './trends';
import { describeDue } from './wording';

const march = (day, hour = 9, ms = 0) => new Date(2027, 2, day, hour, 0, 0, ms).getTime();
const values = (days) => days.slice(-7).map(({ value }) => value);

let dogId;
beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(march(30, 12));
  dogId = (await addDog()).id;
});

async function log(type, at, fields) {
  const entry = { id: crypto.randomUUID(), dogId, type, at, ...fields };
  await saveHealthEntry(entry);
  return entry;
}

test('an entry earns 5 XP once, a failed edit keeps it, and deleting takes nothing back', async () => {
  const entry = await log('water', march(30), { ml: 500 });
  await saveHealthEntry({ ...entry, ml: 600 });
  failNext(/INSERT INTO health_entries/);
  await expect(saveHealthEntry({ ...entry, ml: 700 })).rejects.toMatchObject({ kind: 'storage' });
  expect(await rowsOf('health_entries')).toMatchObject([{ ml: 600 }]);
  await deleteHealthEntry(entry.id);
  expect(await rowsOf('health_entries')).toEqual([]);
  expect(await rowsOf('dogs')).toMatchObject([{ xp: 5 }]);
});

test('water is summed by local day for one dog, and its trend skips today and unlogged days', async () => {
  await log('water', march(24, 0, -1), { ml: 500 });
  await log('water', march(24, 0), { ml: 300 });
  await log('water', march(25, 0, -1), { ml: 400 });
  await log('water', march(29, 0), { ml: 500 });
  await log('water', march(30), { ml: 50 });
  await log('water', march(30), { ml: 999, dogId: (await addDog('Juno')).id });
  const { water, meals } = await healthOverview(dogId);
  expect(values(water)).toEqual([700, null, null, null, null, 500, 50]);
  expect(values(meals)).toEqual(Array(7).fill(null));
  expect(intakeTrend('water', water).summary).toBe(
    '600 ml a day over 2 days logged before today. Up 20% on the week before.',
  );
});

test('weight keeps each day’s last, and never makes an unweighed day zero', async () => {
  for (const [at, kg] of [
    [march(1), 11],
    [march(20), 12.6],
    [march(28, 18), 12.3],
    [march(28, 8), 12.9],
  ])
    await log('weight', at, { kg });
  const { weights } = await healthOverview(dogId);
  expect(values(weights)).toEqual([null, null, null, null, 12.3, null, null]);
  expect(weightTrend(weights, 7, 'kg').summary).toBe('Down 0.3 kg on the week before.');
  expect(weightTrend(weights, 90, 'kg').summary).toBe('Up 1.3 kg since 1 Mar.');
});

test('the newest entry for a vaccine sets its date, however it is spelt, and overdue comes first', async () => {
  await log('vaccine', march(9), { name: 'kennel-cough', dueNext: '2027-10-30' });
  await log('vaccine', march(1), { name: 'Kennel cough', dueNext: '2027-03-09' });
  await log('vaccine', march(2), { name: 'Parvo', dueNext: '2027-03-20' });
  await log('vaccine', march(20), { name: 'PARVO', dueNext: null });
  await log('vaccine', march(3), { name: 'Lepto', dueNext: '2027-03-30' });
  await log('vaccine', march(1), { name: 'Rabies', dueNext: '2027-03-29' });
  const { vaccines } = await healthOverview(dogId);
  expect(vaccines.map(({ name, status, inDays }) => [name, status, describeDue(inDays)])).toEqual([
    ['Rabies', 'overdue', 'Overdue by 1 day'],
    ['Lepto', 'soon', 'Due today'],
    ['kennel-cough', 'later', 'In 7 months'],
  ]);
});

test('history pages lose nothing when entries share a moment, and repeats are offered once', async () => {
  for (let count = 0; count < HISTORY_PAGE + 2; count++) await log('water', march(5), { ml: 250 });
  await log('water', march(6), { ml: 500 });
  const first = await listHealth(dogId, null);
  const second = await listHealth(dogId, null, first.at(-1));
  expect(new Set([...first, ...second].map(({ id }) => id)).size).toBe(HISTORY_PAGE + 3);
  expect(await listHealth(dogId, 'meal')).toEqual([]);
  expect(await recentEntries(dogId, 'water')).toMatchObject([{ ml: 500 }, { ml: 250 }]);
});
