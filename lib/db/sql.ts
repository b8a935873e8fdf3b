import type { SQLiteDatabase } from 'expo-sqlite';

export type SqlValue = string | number | null;

/** Values always travel as parameters. Table and column names must come from code, never from input. */
export function sqlOver(db: SQLiteDatabase) {
  const all = <Row>(source: string, ...values: SqlValue[]) => db.getAllAsync<Row>(source, values);
  /** Returns how many rows changed. */
  const run = async (source: string, ...values: SqlValue[]) => (await db.runAsync(source, values)).changes;
  return {
    all,
    run,
    get: async <Row>(source: string, ...values: SqlValue[]) => (await all<Row>(source, ...values))[0] ?? null,
    /** False when a row with this id is already there, which makes a repeated save harmless. */
    async insert<Row extends Record<keyof Row, SqlValue> & { id: string }>(table: string, row: Row) {
      const columns = Object.keys(row);
      const source = `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`;
      return (await run(`${source} ON CONFLICT (id) DO NOTHING`, ...Object.values<SqlValue>(row))) > 0;
    },
  };
}

export type Sql = ReturnType<typeof sqlOver>;
