import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { dayOf } from '../days';
import type { Sql } from '../db';

export const WEEK = 7;

export interface Span {
  dogId: string;
  count: number;
  now: number;
}

/**
 * A dog's rows for each of the last `count` local days, oldest first. The query takes the dog, the
 * first moment and the last, and names each row's moment `at`.
 */
export async function rowsByDay<Row extends { at: number }>(
  sql: Sql,
  query: string,
  { dogId, count, now }: Span,
) {
  const first = startOfDay(subDays(now, count - 1));
  const days = new Map<string, Row[]>();
  for (let ago = count - 1; ago >= 0; ago--) days.set(dayOf(subDays(now, ago)), []);
  for (const row of await sql.all<Row>(query, dogId, first.getTime(), endOfDay(now).getTime()))
    days.get(dayOf(row.at))?.push(row);
  return [...days].map(([date, rows]) => ({ date, rows }));
}
