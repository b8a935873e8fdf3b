import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { t } from '@/i18n';
import { clockTime, dayOf } from '../days';
import { parseAmount, type WeightUnit, weightIn } from './amounts';
import { type Amount, AMOUNT_LIMITS, type HealthEntry, type HealthType, TEXT_LIMITS } from './entry';

/** What is typed into each type's form, beside its dates and note. */
export const FORM_FIELDS = {
  meal: ['food', 'grams'],
  water: ['ml'],
  medication: ['name', 'dose'],
  weight: ['kg'],
  vaccine: ['name'],
} as const;
export type FormField = (typeof FORM_FIELDS)[HealthType][number];

export const EARLIEST_DAY = '2000-01-01';
const DUE_WITHIN_YEARS = 10;

export interface Draft extends Record<FormField | 'dueNext' | 'note' | 'day' | 'time', string> {
  /** Takes the moment of saving, in place of `day` and `time`. */
  now: boolean;
}

/** An entry's own fields, as the form shows them. */
export const fieldsOf = (entry: Partial<HealthEntry>, unit: WeightUnit): Record<FormField, string> => ({
  food: entry.food ?? '',
  grams: String(entry.grams ?? ''),
  ml: String(entry.ml ?? ''),
  name: entry.name ?? '',
  dose: entry.dose ?? '',
  kg: entry.kg ? String(weightIn(unit, entry.kg)) : '',
});

/** The rest of a draft: an edited entry's dates and note, or a new one's. They never carry over. */
export function detailsOf(edited?: HealthEntry) {
  const at = edited?.at ?? Date.now();
  return {
    now: !edited,
    day: dayOf(at),
    time: clockTime(at),
    dueNext: edited?.dueNext ?? '',
    note: edited?.note ?? '',
  };
}

export const isDay = (day: string) => z.iso.date().safeParse(day).success && day >= EARLIEST_DAY;

const text = (field: keyof typeof TEXT_LIMITS) =>
  z
    .string()
    .trim()
    .max(TEXT_LIMITS[field], t('common.tooLong', { max: TEXT_LIMITS[field] }));

const required = (field: 'food' | 'name' | 'dose') => text(field).min(1, t(`health.errors.missing.${field}`));

const amount = (field: Amount, unit: 'ml' | 'g' | WeightUnit) =>
  z.string().transform((typed, context) => {
    if (field === 'grams' && !typed.trim()) return null;
    const value = parseAmount(typed, field, unit);
    const { min, max } = AMOUNT_LIMITS[field];
    if (value === null) context.addIssue(t(`health.errors.number.${unit}`));
    else if (value < min || value > max) context.addIssue(t(`health.errors.range.${unit}`));
    else if (field !== 'kg' && !Number.isInteger(value)) context.addIssue(t('health.errors.whole'));
    return value;
  });

/** Turns a draft into an entry's columns. What an edit leaves alone keeps its stored precision. */
export function draftSchema(type: HealthType, unit: WeightUnit, edited?: HealthEntry) {
  const sameWeight = (typed: unknown) => edited && typed === fieldsOf(edited, unit).kg;
  const rules = {
    food: required('food'),
    grams: amount('grams', 'g'),
    ml: amount('ml', 'ml'),
    name: required('name'),
    dose: required('dose'),
    kg: z.preprocess((typed) => (sameWeight(typed) ? `${edited?.kg} kg` : typed), amount('kg', unit)),
  };
  const own: Partial<typeof rules> = Object.fromEntries(
    FORM_FIELDS[type].map((field) => [field, rules[field]]),
  );

  return z
    .object({
      ...own,
      note: text('note'),
      now: z.boolean(),
      day: z.string(),
      time: z.string(),
      dueNext: z.string(),
    })
    .transform(({ now, day, time, dueNext, note, ...fields }, context) => {
      const refuse = (field: keyof Draft, message: string) =>
        context.addIssue({ code: 'custom', path: [field], message });
      const sameMinute = edited && day === dayOf(edited.at) && time === clockTime(edited.at);
      const at = now ? Date.now() : sameMinute ? edited.at : parseISO(`${day}T${time}`).getTime();
      const given = now ? dayOf(at) : day;

      if (!isDay(given)) refuse('day', t('health.errors.day'));
      else if (given > dayOf(Date.now())) refuse('day', t('health.errors.futureDay'));
      else if (!now && !time) refuse('time', t('health.errors.time'));
      else if (at > Date.now()) refuse('time', t('health.errors.futureTime'));
      else if (dueNext && (!isDay(dueNext) || dueNext > dayOf(addYears(at, DUE_WITHIN_YEARS))))
        refuse('dueNext', t('health.errors.dueLate', { years: DUE_WITHIN_YEARS }));
      else if (dueNext && dueNext <= given) refuse('dueNext', t('health.errors.dueEarly'));
      return { ...fields, type, at, dueNext: dueNext || null, note: note || null };
    });
}
