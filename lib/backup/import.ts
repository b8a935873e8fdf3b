import { type Sql, write } from '../db';
import type { SqlValue } from '../db/sql';
import { JSON_COLUMNS, type Records, type Table, TABLES } from './rows';

const BATCH_ROWS = 200;

const NEWER_EDIT = 'excluded.updatedAt > updatedAt';
/** An earlier export may have caught it half way. */
const LATER_END = 'excluded.endedAt > endedAt';

/** When the file's copy of a row replaces the phone's. In the other tables the phone's stays. */
const FILE_WINS: Partial<Record<Table, string>> = {
  dogs: NEWER_EDIT,
  diary_entries: NEWER_EDIT,
  health_entries: NEWER_EDIT,
  walks: LATER_END,
  training_sessions: LATER_END,
  achievements: 'excluded.unlockedAt < unlockedAt',
};

function onConflict(table: Table, columns: string[]) {
  if (!FILE_WINS[table]) return 'DO NOTHING';
  const replaced = columns.filter((column) => column !== 'id' && column !== 'xp');
  return `DO UPDATE SET ${replaced.map((column) => `${column} = excluded.${column}`).join()} WHERE ${FILE_WINS[table]}`;
}

/** The column names come from the schema that parsed the rows, never from the file. */
function mergeBatch(sql: Sql, table: Table, rows: Record<string, unknown>[]) {
  const columns = Object.keys(rows[0] ?? {});
  const json = JSON_COLUMNS[table] ?? [];
  const slots = `(${columns.map(() => '?').join()})`;
  const values = rows.flatMap((row) =>
    columns.map((column) =>
      json.includes(column) ? JSON.stringify(row[column]) : (row[column] as SqlValue),
    ),
  );
  return sql.run(
    `INSERT INTO ${table} (${columns.join()}) VALUES ${rows.map(() => slots).join()}
     ON CONFLICT ${onConflict(table, columns)}`,
    ...values,
  );
}

/** Adds parsed records to the phone's, in one transaction. False when they held nothing new. */
export const importRecords = (records: Records) =>
  write(async (sql) => {
    let changes = 0;
    for (const table of TABLES) {
      const rows = records[table];
      for (let from = 0; from < rows.length; from += BATCH_ROWS)
        changes += await mergeBatch(sql, table, rows.slice(from, from + BATCH_ROWS));
    }
    for (const { id, xp } of records.dogs)
      changes += await sql.run('UPDATE dogs SET xp = ? WHERE id = ? AND xp < ?', xp, id, xp);
    // A walk that is still under way on this phone gets its diary entry when it ends.
    changes -= await sql.run(
      'DELETE FROM diary_entries WHERE refId IN (SELECT id FROM walks WHERE endedAt IS NULL)',
    );
    return changes > 0;
  });
