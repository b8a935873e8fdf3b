import { differenceInMonths } from 'date-fns/differenceInMonths';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { parseISO } from 'date-fns/parseISO';
import { t } from '@/i18n';
import type { Profile } from './profile';

/** As owners say it: weeks for a small puppy, then months, then years. */
export function describeAge(birthDate: string, now = Date.now()): string {
  const born = parseISO(birthDate);
  const months = differenceInMonths(now, born);
  if (months < 4) return t('dogs.weeks', { count: Math.max(0, differenceInWeeks(now, born)) });
  return months < 24
    ? t('dogs.months', { count: months })
    : t('dogs.years', { count: Math.floor(months / 12) });
}

/** The line under a dog's name. Empty when neither is known. */
export const breedAndAge = ({ breed, birthDate }: Profile) =>
  [breed, birthDate && describeAge(birthDate)].filter(Boolean).join(' · ');
