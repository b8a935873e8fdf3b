import type { SQLiteDatabase } from 'expo-sqlite';
import { Failure } from '../failure';
import { makeQueue } from '../queue';
import { connect, inTransaction } from './connection';
import { type Sql, sqlOver } from './sql';

export type { Sql } from './sql';

let connection: SQLiteDatabase | undefined;
const inTurn = makeQueue();
const listeners = new Set<() => void>();

// Reads queue too, so none sees half a transaction. Work must not call `read` or `write` itself.
function enqueue<T>(work: () => Promise<T>): Promise<T> {
  return inTurn(work).catch((error: unknown) => {
    throw error instanceof Failure ? error : new Failure('storage', error);
  });
}

export const read = <T>(work: (sql: Sql) => Promise<T>) =>
  enqueue(async () => work(sqlOver((connection ??= await connect()))));

/** One transaction. Screens then refresh, unless it is `quiet`. */
export async function write<T>(work: (sql: Sql) => Promise<T>, { quiet = false } = {}): Promise<T> {
  const result = await enqueue(async () => {
    const db = (connection ??= await connect());
    return inTransaction(db, () => work(sqlOver(db)));
  });
  if (!quiet) listeners.forEach((listener) => listener());
  return result;
}

export function onRecordsChanged(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** The next read or write opens the database again. */
export const closeDatabase = () =>
  enqueue(async () => {
    await connection?.closeAsync();
    connection = undefined;
  });
