import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { t } from '@/i18n';

/** Today, Yesterday, or the date in this pattern, with its year when that is not this one. */
export function dayName(moment: number, today: string, pattern = 'd MMM'): string {
  const now = parseISO(today);
  const daysAgo = differenceInCalendarDays(now, moment);
  if (daysAgo === 0) return t('diary.today');
  if (daysAgo === 1) return t('diary.yesterday');
  return format(moment, isSameYear(now, moment) ? pattern : `${pattern} yyyy`);
}
