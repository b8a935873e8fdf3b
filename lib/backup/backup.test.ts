import { mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { demoMonth } from '@/dev/demo/month';
import { addDog, bodyScan, everyTable, failNext, rowsOf } from '@/dev/jest/records';
import { sqlite } from '@/dev/node/expo-sqlite';
import { read, write } from '../db';
import { saveScan } from '../scans/records';
import { defaultSettings } from '../settings/storage';
import { addClick } from '../training/records';
import { EMERGENCIES } from '../triage/emergency';
import { eraseRecords } from './erase';
import { writeBackup } from './export';
import { importRecords } from './import';
import { parseBackup } from './parse';
import { previewOf } from './preview';

const importText = (text) => importRecords(parseBackup(text).records);
const run = (source, ...values) => write((sql) => sql.run(source, ...values));
const loadMonth = (days) => importText(JSON.stringify(demoMonth(Date.now(), days)));

async function exportText(settings = {}) {
  let text = '';
  await writeBackup({ ...defaultSettings(), ...settings }, (piece) => (text += piece));
  return text;
}

/** A walk under way, due north at 100 m a minute. */
const walkFor = (dogId, minutes) =>
  write(async (sql) => {
    const startedAt = Date.UTC(2027, 0, 1);
    const totals = { distanceM: 0, durationS: 0, movingS: 0, routePolyline: '' };
    await sql.insert('walks', {
      id: 'open',
      dogId,
      startedAt,
      resumedAt: startedAt,
      status: 'active',
      ...totals,
    });
    for (let step = 0; step <= 10 * minutes; step++) {
      const fix = { lat: 53 + step / 11_132, lng: -6, accuracyM: 5, t: startedAt + 6000 * step };
      await sql.insert('walk_points', { id: `point-${step}`, walkId: 'open', ...fix });
    }
  });

/** Puts a value in every column of every table. */
async function fill() {
  await loadMonth(150);
  const dog = await addDog('Zoë "🐕" \\ \'); --', { photoUri: 'data:image/jpeg;base64,/9j/4AAQ+w==' });
  await saveScan(bodyScan(dog.id), { alreadySpent: false });
  await run(`UPDATE chat_messages SET emergency = ? WHERE role = 'user'`, EMERGENCIES[0]);
  await run(`UPDATE diary_entries SET text = ? WHERE type = 'note'`, 'One\r\ntwo\n\u2028犬 {{name}} ]}');
  await walkFor(dog.id, 10);
}

test('export, delete all and import give back every column of every table', async () => {
  await fill();
  const filled = await everyTable();
  for (const [table, rows] of Object.entries(filled)) {
    const columns = await read((sql) => sql.all('SELECT name FROM pragma_table_info(?)', table));
    const unfilled = columns.filter(({ name }) => rows.every((row) => row[name] === null));
    expect({ table, unfilled }).toEqual({ table, unfilled: [] });
  }

  const text = await exportText();
  const counts = (tables) =>
    Object.fromEntries(Object.entries(tables).map(([name, rows]) => [name, rows.length]));
  expect({ ...counts(JSON.parse(text).records), usage_counters: 1 }).toEqual(counts(filled));

  await eraseRecords();
  expect(Object.values(await everyTable()).flat()).toEqual([]);

  await importText(text);
  const finished = { id: 'open', status: 'completed', movingS: 600, distanceM: expect.closeTo(1000, -1) };
  expect(await everyTable()).toEqual({
    ...filled,
    usage_counters: [],
    walk_points: [],
    walks: [...filled.walks.slice(0, -1), expect.objectContaining(finished)],
    diary_entries: [...filled.diary_entries, expect.objectContaining({ type: 'walk', refId: 'open' })],
  });
});

test('importing twice adds nothing, and leaves a walk and a session under way alone', async () => {
  await fill();
  await addClick((await rowsOf('dogs'))[0].id);
  const [before, text] = [await everyTable(), await exportText()];
  const { tallies } = await previewOf(parseBackup(text));
  expect(tallies.map(({ fresh }) => fresh)).toEqual(Array(8).fill(0));
  expect(await importText(text)).toBe(false);
  expect(await everyTable()).toEqual(before);
});

test('consent, the AI switch and Premium neither leave nor arrive', async () => {
  const own = { disclaimerAccepted: true, aiOn: true, reminderOn: true, entitlement: 'premium' };
  const shared = { activeDogId: null, reminderTime: '07:30', distanceUnit: 'mi', weightUnit: 'kg' };
  const file = JSON.parse(await exportText({ ...own, ...shared }));
  expect(file.settings).toEqual(shared);
  expect(parseBackup(JSON.stringify({ ...file, settings: { ...own, ...shared } })).settings).toEqual(shared);
});

test.each([
  ['older first', [0, 1]],
  ['newer first', [1, 0]],
])('the newer edit, the higher XP, the longer walk and the earlier badge win: %s', async (_, order) => {
  await loadMonth();
  const [{ id }] = await rowsOf('dogs');
  await walkFor(id, 4);
  await run('UPDATE dogs SET xp = 9000');
  const files = [await exportText()];
  await walkFor(id, 10);
  await run(`UPDATE dogs SET name = 'Later', xp = 1, updatedAt = updatedAt + 1`);
  await run(`UPDATE diary_entries SET text = 'Later', updatedAt = updatedAt + 1 WHERE type = 'note'`);
  await run(`UPDATE health_entries SET note = 'Later', updatedAt = updatedAt + 1`);
  await run('UPDATE achievements SET unlockedAt = 5');
  files.push(await exportText());

  await eraseRecords();
  for (const index of order) await importText(files[index]);
  const { dogs, diary_entries, health_entries, walks, achievements } = await everyTable();
  const notes = diary_entries.filter(({ type }) => type === 'note');
  const words = [...dogs, ...notes, ...health_entries].map((row) => row.note ?? row.text ?? row.name);
  expect(new Set(words)).toEqual(new Set(['Later']));
  expect([dogs[0].xp, walks.at(-1).movingS, achievements[0].unlockedAt]).toEqual([9000, 600, 5]);
  expect(diary_entries.at(-1).createdAt).toBe(walks.at(-1).endedAt);
});

test('an import or a deletion that fails part way changes nothing', async () => {
  await saveScan(bodyScan((await addDog()).id), { alreadySpent: false });
  const before = await everyTable();
  failNext(/INSERT INTO achievements/);
  await expect(loadMonth()).rejects.toMatchObject({ kind: 'storage' });
  failNext(/DELETE FROM dogs/);
  await expect(eraseRecords()).rejects.toMatchObject({ kind: 'not_erased' });
  expect(await everyTable()).toEqual(before);
});

test('deleted records cannot be read back from the database file', async () => {
  sqlite.path = `${mkdtempSync(`${tmpdir()}/pawlance-`)}/records.db`;
  const traces = () =>
    ['Juno', 'Thunder', 'Salmon', 'Squirrel', 'de300000'].filter((word) =>
      readFileSync(sqlite.path).includes(word),
    );
  await loadMonth();
  expect(traces()).toHaveLength(5);
  await eraseRecords();
  expect(traces()).toEqual([]);
});
