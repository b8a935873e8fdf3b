import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { STORAGE_NAME } from '@/constants/storage';
import { MIGRATIONS } from './migrations';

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
  if (version > MIGRATIONS.length) throw new Error('The database was written by a newer release.');
  if (version === MIGRATIONS.length) return;
  const steps = [...MIGRATIONS.slice(version), `PRAGMA user_version = ${MIGRATIONS.length};`];
  await inTransaction(db, () => db.execAsync(steps.join('\n')));
}

export async function connect(): Promise<SQLiteDatabase> {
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
