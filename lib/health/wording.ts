import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';
import { t } from '@/i18n';
import { clockTime, dayOf } from '../days';
import { dayName } from '../diary/day-name';
import { type WeightUnit, weightIn } from './amounts';
import type { HealthEntry } from './entry';

const DAYS_PER_MONTH = 365.25 / 12;

/** "13 Jan", with the year when it is not this one. */
export const shortDate = (day: string) =>
  format(parseISO(day), day.startsWith(dayOf(Date.now()).slice(0, 4)) ? 'd MMM' : 'd MMM yyyy');

export const describeMoment = (at: number) => `${dayName(at, dayOf(Date.now()))}, ${clockTime(at)}`;

export function describeEntry(entry: HealthEntry, unit: WeightUnit): string {
  const { food, grams, ml, name, dose, kg } = entry;
  const parts = [
    food,
    name,
    dose,
    grams && `${grams} g`,
    ml && `${ml} ml`,
    kg && `${weightIn(unit, kg)} ${unit}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

export function describeDue(inDays: number): string {
  if (inDays === 0) return t('health.vaccines.dueToday');
  const days = Math.abs(inDays);
  const months = Math.round(days / DAYS_PER_MONTH);
  const span =
    days < 60
      ? t('health.days', { count: days })
      : months < 24
        ? t('health.months', { months })
        : t('health.years', { count: Math.round(months / 12) });
  return t(inDays > 0 ? 'health.vaccines.dueIn' : 'health.vaccines.overdueBy', { span });
}

/** Rounds down, so that a dose never seems longer ago than it was. */
export const describeLastDose = (at: number) =>
  Date.now() - at < 60_000
    ? t('health.justGiven')
    : t('health.lastGiven', { ago: formatDistanceStrict(at, Date.now(), { roundingMethod: 'floor' }) });
