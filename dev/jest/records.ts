import { listTables } from '@/lib/backup/erase';
import { read } from '@/lib/db';
import { BLANK_PROFILE } from '@/lib/dogs/profile';
import { listDogs, saveDog } from '@/lib/dogs/records';
import { bodyFinding } from '@/lib/scans/body';
import { observe, TYPICAL_CUES } from '@shared/body/observation';
import { readBody } from '@shared/body/reading';
import { sqlite } from '../node/expo-sqlite';

export async function addDog(name = 'Pip', profile = {}) {
  const id = crypto.randomUUID();
  await saveDog(id, { ...BLANK_PROFILE, name, ...profile });
  return (await listDogs()).find((dog) => dog.id === id);
}

export const bodyScan = (dogId, mood = 'happy', changes = {}) => ({
  ...bodyFinding(readBody(observe(TYPICAL_CUES[mood])), { source: 'guided', situation: null, corrected: [] }),
  id: crypto.randomUUID(),
  dogId,
  createdAt: Date.now(),
  ...changes,
});

export const rowsOf = (table) => read((sql) => sql.all(`SELECT * FROM ${table}`));

export async function everyTable() {
  const tables = await read(listTables);
  return Object.fromEntries(await Promise.all(tables.map(async (table) => [table, await rowsOf(table)])));
}

/** Makes the next statement that matches fail, as a full disk would. */
export function failNext(pattern) {
  sqlite.before = (statement) => {
    if (!pattern.test(statement)) return;
    sqlite.before = () => {};
    throw new Error('database or disk is full');
  };
}
