import { t } from '@/i18n';
import { sumOf } from '@shared/insight/counts';
import { rounded, type WeightUnit } from './amounts';
import { WEEK } from './daily';
import type { DayValue } from './overview';
import { shortDate } from './wording';

export interface Trend {
  /** Its sign gives the direction. Null when there is nothing to compare. */
  change: number | null;
  summary: string;
}

export const loggedDays = (days: DayValue[]) =>
  days.flatMap(({ date, value }) => (value === null ? [] : { date, value }));

const mean = (days: DayValue[]) => sumOf(days, (day) => day.value) / days.length;
const directionOf = (change: number) => (change > 0 ? 'up' : change < 0 ? 'down' : 'same');

/** Compares daily averages. Unlogged days and the unfinished today are left out, or each would look like a fall. */
export function intakeTrend(type: 'water' | 'meal', fortnight: DayValue[]): Trend {
  const week = loggedDays(fortnight.slice(-WEEK, -1));
  const before = loggedDays(fortnight.slice(0, -WEEK));
  if (week.length === 0) return { change: null, summary: t('health.trend.onlyToday') };

  const amount = t(`health.charts.${type}.amount`, { count: rounded(mean(week), type === 'water' ? 0 : 1) });
  const average = t('health.trend.average', { amount, count: week.length });
  if (before.length === 0) return { change: null, summary: `${average} ${t('health.trend.noWeekBefore')}` };

  const change = Math.round((mean(week) / mean(before) - 1) * 100);
  const against = t(`health.trend.week.${directionOf(change)}`, { amount: `${Math.abs(change)}%` });
  return { change, summary: `${average} ${against}` };
}

/** A week's last weight is compared with the week before's; a longer range's, with its own first. */
export function weightTrend(weights: DayValue[], range: number, unit: WeightUnit): Trend {
  const shown = loggedDays(weights.slice(-range));
  const last = shown.at(-1);
  const weekBefore = range === WEEK ? loggedDays(weights.slice(-2 * WEEK, -WEEK)).at(-1) : undefined;
  const earlier = weekBefore ?? shown[0];
  if (!last || !earlier || earlier === last) return { change: null, summary: t('health.trend.oneWeight') };

  const change = rounded(last.value - earlier.value, 2);
  const words = { amount: `${Math.abs(change)} ${unit}`, date: shortDate(earlier.date) };
  return {
    change,
    summary: t(`health.trend.${weekBefore ? 'week' : 'since'}.${directionOf(change)}`, words),
  };
}
