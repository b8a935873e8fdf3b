// The part of expo-sqlite that the app uses, on Node's own SQLite, for tests and benchmarks.
import { DatabaseSync, type SQLInputValue } from 'node:sqlite';

export const sqlite = {
  /** The file that the next connection opens. */
  path: ':memory:',
  /** Runs before each statement. Throw from it to make that statement fail. */
  before: (_sql: string) => {},
};

export async function openDatabaseAsync() {
  // As on a phone, foreign keys stay off until the app turns them on.
  const db = new DatabaseSync(sqlite.path, { enableForeignKeyConstraints: false });
  const prepare = (sql: string) => {
    sqlite.before(sql);
    return db.prepare(sql);
  };
  return {
    async execAsync(sql: string) {
      sqlite.before(sql);
      db.exec(sql);
    },
    async runAsync(sql: string, params: SQLInputValue[]) {
      return { changes: Number(prepare(sql).run(...params).changes) };
    },
    async getAllAsync(sql: string, params: SQLInputValue[]) {
      return prepare(sql)
        .all(...params)
        .map((row) => ({ ...row }));
    },
    async closeAsync() {
      db.close();
    },
  };
}
