import type { FREE_PER_DAY } from '@/constants/limits';
import { dayOf } from '../days';
import { read, type Sql } from '../db';

export type Allowance = keyof typeof FREE_PER_DAY;

export async function usedToday(allowance: Allowance): Promise<number> {
  const row = await read((sql) =>
    sql.get<{ used: number }>(
      `SELECT ${allowance} AS used FROM usage_counters WHERE date = ?`,
      dayOf(Date.now()),
    ),
  );
  return row?.used ?? 0;
}

export const spend = (sql: Sql, allowance: Allowance) =>
  sql.run(
    `INSERT INTO usage_counters (date, ${allowance}) VALUES (?, 1)
     ON CONFLICT (date) DO UPDATE SET ${allowance} = ${allowance} + 1`,
    dayOf(Date.now()),
  );
