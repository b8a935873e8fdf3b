import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { STORAGE_NAME } from '@/constants/storage';
import { Failure } from '../failure';
import { MIGRATIONS } from './migrations';

/** A browser lends the file to one tab. Only the words of its refusal reach the app: Chrome's, Firefox's, Safari's. */
const HELD_BY_ANOTHER_TAB =
  /another open Access Handle|No modification allowed|object is in an invalid state/;

export async function inTransaction<T>(db: SQLiteDatabase, work: () => Promise<T>): Promise<T> {
  await db.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk, SQLite has already rolled back.
    await db.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function migrate(db: SQLiteDatabase) {
  const [row] = await db.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Failure('records_newer');
  if (version === MIGRATIONS.length) return;
  const steps = [...MIGRATIONS.slice(version), `PRAGMA user_version = ${MIGRATIONS.length};`];
  await inTransaction(db, () => db.execAsync(steps.join('\n')));
}

async function open(): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync(`${STORAGE_NAME}.db`);
  try {
    await db.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
    await migrate(db);
    return db;
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
}

/** A file that cannot be opened is left exactly as it is. */
export const connect = () =>
  open().catch((error: unknown) => {
    if (error instanceof Failure) throw error;
    throw new Failure(
      HELD_BY_ANOTHER_TAB.test(String(error)) ? 'records_in_use' : 'records_unreadable',
      error,
    );
  });
