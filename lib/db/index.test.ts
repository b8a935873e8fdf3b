import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { DatabaseSync } from 'node:sqlite';
import { addDog, rowsOf } from '@/dev/jest/records';
import { sqlite } from '@/dev/node/expo-sqlite';
import { closeDatabase, read, write } from '.';
import { MIGRATIONS } from './migrations';

const onDisk = () => (sqlite.path = `${mkdtempSync(`${tmpdir()}/pawlance-`)}/records.db`);

test('overlapping writes take turns, and a read never sees half of one', async () => {
  await addDog();
  const addTwo = () =>
    write(async (sql) => {
      await sql.run('UPDATE dogs SET xp = xp + 1');
      await sql.run('UPDATE dogs SET xp = xp + 1');
    });
  const [, [between], , [after]] = await Promise.all([addTwo(), rowsOf('dogs'), addTwo(), rowsOf('dogs')]);
  expect([between.xp, after.xp]).toEqual([2, 4]);
});

test('foreign keys and secure deletion are on', async () => {
  expect(await read((sql) => sql.get('PRAGMA foreign_keys'))).toEqual({ foreign_keys: 1 });
  expect(await read((sql) => sql.get('PRAGMA secure_delete'))).toEqual({ secure_delete: 1 });
});

test('an older database is brought up to date with its rows', async () => {
  new DatabaseSync(onDisk()).exec(
    `${MIGRATIONS[0]} PRAGMA user_version = 1; INSERT INTO achievements VALUES ('kept', 1);`,
  );
  expect(await rowsOf('achievements')).toEqual([{ id: 'kept', unlockedAt: 1 }]);
  expect(await rowsOf('walks')).toEqual([]);
});

test('a database from a newer release is refused and left whole', async () => {
  const file = new DatabaseSync(onDisk());
  await addDog("Pip'); DROP TABLE dogs; --");
  await closeDatabase();
  file.exec('PRAGMA user_version = 99');
  await expect(rowsOf('dogs')).rejects.toThrow();
  expect(file.prepare('SELECT name FROM dogs').get().name).toBe("Pip'); DROP TABLE dogs; --");
});
