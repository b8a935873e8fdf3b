import { read, type Sql } from '../db';
import { type Preferences, preferencesSchema } from '../settings/preferences';
import { headerAt } from './format';
import { JSON_COLUMNS, type Table, TABLES } from './rows';

const PAGE_ROWS = 1000;

type Append = (text: string) => unknown;
type Stored = Record<string, unknown> & { rowid: number };

function lineOf(table: Table, { rowid: _, ...row }: Stored) {
  for (const column of JSON_COLUMNS[table] ?? []) row[column] = JSON.parse(String(row[column]));
  return `\n${JSON.stringify(row)}`;
}

async function appendRows(sql: Sql, table: Table, append: Append) {
  const source = `SELECT rowid, * FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_ROWS}`;
  for (let after = 0; ;) {
    const page = await sql.all<Stored>(source, after);
    const last = page.at(-1);
    if (!last) return;
    await append(`${after ? ',' : ''}${page.map((row) => lineOf(table, row)).join()}`);
    after = last.rowid;
  }
}

/** Writes every record as of one moment, a row to a line and a page at a time. */
export const writeBackup = (settings: Preferences, append: Append) =>
  read(async (sql) => {
    const opening = JSON.stringify({ ...headerAt(Date.now()), settings: preferencesSchema.parse(settings) });
    await append(`${opening.slice(0, -1)},"records":{`);
    for (const [index, table] of TABLES.entries()) {
      await append(`${index ? ',' : ''}\n"${table}":[`);
      await appendRows(sql, table, append);
      await append(']');
    }
    await append('\n}}\n');
  });
