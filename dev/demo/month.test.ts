import { rowsOf } from '@/dev/jest/records';
import { importRecords } from '@/lib/backup/import';
import { parseBackup } from '@/lib/backup/parse';
import { read } from '@/lib/db';
import { weekCounts } from '@/lib/insights/week';
import { badgeStates } from '@/lib/progress/badges';
import { currentStreak } from '@/lib/progress/records';
import { reviewWeek } from '@shared/insight/review';
import { demoMonth } from './month';

const now = Date.now();
const { records } = demoMonth(now);
const load = () => importRecords(parseBackup(JSON.stringify(demoMonth(now))).records);

test.each(['2027-03-28T00:05', '2027-06-15T12:00', '2027-10-31T23:55'])(
  'made at %s, it is repeatable, importable and holds nothing from the future',
  (time) => {
    const at = new Date(time).getTime();
    const text = JSON.stringify(demoMonth(at));
    expect(JSON.stringify(demoMonth(at))).toBe(text);
    const rows = Object.values(parseBackup(text).records).flat();
    expect(rows.filter((row) => !((row.createdAt ?? row.at ?? row.endedAt ?? row.unlockedAt) <= at))).toEqual(
      [],
    );
  },
);

test('it shows every result, and marks every answer as a sample', () => {
  expect(new Set(records.scans.map(({ result }) => result)).size).toBe(7);
  const replies = records.chat_messages.filter(({ role }) => role === 'assistant');
  const sources = [...records.scans, ...records.insights, ...replies].map(({ source }) => source);
  expect(new Set(sources)).toEqual(new Set(['demo']));
});

test('its XP and badges are what its records would have earned', async () => {
  await load();
  for (const { id, xp } of await rowsOf('dogs')) {
    const count = (rows) => rows.filter(({ dogId }) => dogId === id).length;
    const notes = records.diary_entries.filter(({ type }) => type === 'note');
    expect(xp).toBe(
      10 * count(records.scans) +
        20 * count(records.walks) +
        5 * count([...notes, ...records.health_entries]),
    );
  }
  for (const { id, measure, goal, unlockedAt } of await read(badgeStates)) {
    // The long streak is in the past: a storm broke it six days ago.
    const earned = id === 'streak_7' || (await read((sql) => measure.take(sql, goal))) >= goal;
    expect([id, unlockedAt !== null]).toEqual([id, earned]);
  }
  const { days, walkedToday } = await currentStreak(records.dogs[0].id);
  expect(days).toBe(walkedToday ? 6 : 5);
});

test('its insights say what the app finds in the same weeks', async () => {
  await load();
  expect(records.insights).toHaveLength(3);
  for (const insight of records.insights)
    expect(insight).toMatchObject(reviewWeek(await weekCounts(insight.dogId, insight.createdAt)));
});
