import { mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { doDeed } from '@/dev/jest/deeds';
import { addDog, rowsOf } from '@/dev/jest/records';
import { sqlite } from '@/dev/node/expo-sqlite';
import { listTables } from '../backup/erase';
import { read, write } from '../db';
import { spend } from '../usage/records';
import { deleteDog } from './records';

/** These belong to the owner. Any other table must hold a row of the dog before it is deleted. */
const OWNERS_TABLES = ['achievements', 'usage_counters'];

async function addDogWithEverything(name) {
  const { id: dogId } = await addDog(name, { photoUri: `data:image/jpeg;base64,${name}` });
  for (const deed of ['scan', 'walk', 'health', 'note']) await doDeed(deed, dogId);
  const place = { walkId: (await rowsOf('walks')).at(-1).id, lat: 1, lng: 1 };
  const rows = {
    walk_points: { ...place, t: 1 },
    markers: { ...place, label: name, createdAt: 1 },
    insights: {
      dogId,
      weekStart: '2027-01-01',
      summary: name,
      correlations: '[]',
      suggestions: '[]',
      source: 'rules',
      createdAt: 1,
    },
    chat_messages: { dogId, conversationId: name, role: 'user', content: name, createdAt: 1 },
    training_sessions: { dogId, clicks: 1, cue: name, startedAt: 1, endedAt: 2 },
  };
  await write(async (sql) => {
    for (const [table, row] of Object.entries(rows))
      await sql.insert(table, { id: crypto.randomUUID(), ...row });
    await spend(sql, 'scans');
  });
  return dogId;
}

async function everyTable() {
  const tables = await read(listTables);
  return Object.fromEntries(await Promise.all(tables.map(async (table) => [table, await rowsOf(table)])));
}

test('a deleted dog leaves no row in any table and no trace in the file, and takes nothing else', async () => {
  sqlite.path = `${mkdtempSync(`${tmpdir()}/pawlance-`)}/records.db`;
  const inFile = (text) => readFileSync(sqlite.path).includes(text);
  await addDogWithEverything('Juno');
  const without = await everyTable();
  const id = await addDogWithEverything('Marmaduke');
  const withBoth = await everyTable();
  expect(Object.keys(without).filter((table) => withBoth[table].length === without[table].length)).toEqual(
    OWNERS_TABLES,
  );
  expect([id, 'Marmaduke'].map(inFile)).toEqual([true, true]);

  await deleteDog(id);
  const owners = Object.fromEntries(OWNERS_TABLES.map((table) => [table, withBoth[table]]));
  expect(await everyTable()).toEqual({ ...without, ...owners });
  expect([id, 'Marmaduke'].map(inFile)).toEqual([false, false]);
});
