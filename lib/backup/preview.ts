import { read } from '../db';
import type { Backup } from './format';
import type { Row } from './rows';

/** Points, markers and badges come along with these. */
const LISTED = [
  'dogs',
  'diary_entries',
  'scans',
  'walks',
  'health_entries',
  'training_sessions',
  'insights',
  'chat_messages',
] as const;

async function tally(table: (typeof LISTED)[number], rows: Row[]) {
  // The entry that an unfinished walk is given has that walk's id.
  const source = table === 'diary_entries' ? `(SELECT id FROM ${table} UNION SELECT id FROM walks)` : table;
  const known = await read((sql) =>
    sql.get<{ count: number }>(
      `SELECT count(*) AS count FROM ${source} WHERE id IN (SELECT value FROM json_each(?))`,
      JSON.stringify(rows.map(({ id }) => id)),
    ),
  );
  return { table, total: rows.length, fresh: rows.length - (known?.count ?? 0) };
}

/** What a file holds, and how much of it the phone does not have yet. */
export async function previewOf(backup: Backup) {
  const tallies = await Promise.all(LISTED.map((table) => tally(table, backup.records[table])));
  return { backup, tallies: tallies.filter(({ total }) => total > 0) };
}
export type Preview = Awaited<ReturnType<typeof previewOf>>;
