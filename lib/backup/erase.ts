import { type Sql, write } from '../db';
import { Failure } from '../failure';

/** Every table of the schema, each after the ones it refers to. */
export async function listTables(sql: Sql): Promise<string[]> {
  const tables = await sql.all<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY rowid`,
  );
  return tables.map(({ name }) => name);
}

/** All or nothing. `secure_delete` overwrites what the rows held. */
export const eraseRecords = () =>
  write(async (sql) => {
    for (const table of (await listTables(sql)).reverse()) await sql.run(`DELETE FROM ${table}`);
  }).catch((error: unknown) => {
    throw new Failure('not_erased', error);
  });
