import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { sumOf } from '@shared/insight/counts';
import { read, type Sql } from '../db';
import { rowsByDay, type Span, WEEK } from './daily';
import type { HealthEntry } from './entry';
import { newestByName } from './records';

export const WEIGHT_RANGES = [WEEK, 90, 365] as const;
const DUE_SOON_DAYS = 30;

/** `value` is null on a day with nothing logged. */
export interface DayValue {
  date: string;
  value: number | null;
}

/** What was logged on each day. A kind with no entry is null. */
export async function dailyHealth(sql: Sql, span: Span) {
  const days = await rowsByDay<Pick<HealthEntry, 'at' | 'type' | 'ml'>>(
    sql,
    'SELECT at, type, ml FROM health_entries WHERE dogId = ? AND at BETWEEN ? AND ?',
    span,
  );
  return days.map(({ date, rows }) => {
    const count = (type: HealthEntry['type']) => rows.filter((row) => row.type === type).length || null;
    const waterMl = sumOf(rows, (row) => row.ml) || null;
    return {
      date,
      waterMl,
      meals: count('meal'),
      medications: count('medication'),
      vaccines: count('vaccine'),
    };
  });
}

/** The newest entry for a name sets its date. The most overdue comes first. */
async function upcomingVaccines(sql: Sql, dogId: string, now: number) {
  return (await newestByName(sql, dogId, 'vaccine'))
    .flatMap(({ name, dueNext }) => {
      if (!dueNext) return [];
      const inDays = differenceInCalendarDays(parseISO(dueNext), now);
      const status = inDays < 0 ? 'overdue' : inDays <= DUE_SOON_DAYS ? 'soon' : 'later';
      return { name, dueNext, inDays, status } as const;
    })
    .sort((a, b) => a.inDays - b.inDays);
}
export type DueVaccine = Awaited<ReturnType<typeof upcomingVaccines>>[number];

/** Two weeks of water and meals, a year of weights (each day's last), and the vaccines that have a due date. */
export const healthOverview = (dogId: string, now = Date.now()) =>
  read(async (sql) => {
    const days = await dailyHealth(sql, { dogId, count: 2 * WEEK, now });
    const weighed = await rowsByDay<{ at: number; kg: number }>(
      sql,
      "SELECT at, kg FROM health_entries WHERE dogId = ? AND type = 'weight' AND at BETWEEN ? AND ? ORDER BY at",
      { dogId, count: Math.max(...WEIGHT_RANGES), now },
    );
    return {
      water: days.map(({ date, waterMl }): DayValue => ({ date, value: waterMl })),
      meals: days.map(({ date, meals }): DayValue => ({ date, value: meals })),
      weights: weighed.map(({ date, rows }): DayValue => ({ date, value: rows.at(-1)?.kg ?? null })),
      vaccines: await upcomingVaccines(sql, dogId, now),
    };
  });
