import { add } from 'date-fns/add';
import { parseISO } from 'date-fns/parseISO';
import type { EntryForm } from '@/hooks/useHealth';
import { t } from '@/i18n';
import { dayOf } from '@/lib/days';
import { EARLIEST_DAY, isDay } from '@/lib/health/form';
import { useToday } from '@/stores/today';
import { DateTimeField } from '../ui/DateTimeField';
import { Field } from '../ui/Field';
import { Column } from '../ui/Layout';
import { PillChoice } from '../ui/Pill';
import { Segmented } from '../ui/Segmented';

const bind = (form: EntryForm, field: 'day' | 'time' | 'dueNext') => ({
  value: form.values[field] || null,
  error: form.errors[field],
  onChange: (value: string | null) => form.set({ [field]: value ?? '' }),
});

export function WhenFields({ form, editing }: { form: EntryForm; editing: boolean }) {
  const today = useToday();
  return (
    <>
      {!editing && (
        <Field label={t('health.when.label')}>
          <Segmented
            label={t('health.when.label')}
            choices={[
              { value: true, label: t('health.when.now') },
              { value: false, label: t('health.when.earlier') },
            ]}
            value={form.values.now}
            onChange={(now) => form.set({ now })}
          />
        </Field>
      )}
      {!form.values.now && (
        <>
          <DateTimeField
            mode="date"
            label={t('health.when.day')}
            min={EARLIEST_DAY}
            max={today}
            {...bind(form, 'day')}
          />
          <DateTimeField mode="time" label={t('health.when.time')} {...bind(form, 'time')} />
        </>
      )}
    </>
  );
}

/** A date, with the usual gaps between doses a tap away. */
export function DueField({ form }: { form: EntryForm }) {
  const today = useToday();
  const { now, day } = form.values;
  const given = !now && isDay(day) ? day : today;
  const gaps = [
    { label: t('health.weeks', { weeks: 4 }), weeks: 4 },
    { label: t('health.years', { count: 1 }), years: 1 },
    { label: t('health.years', { count: 3 }), years: 3 },
  ];
  const { error, ...chosen } = bind(form, 'dueNext');
  return (
    <Column gap="xs">
      <DateTimeField optional mode="date" label={t('health.dueNext')} min={given} error={error} {...chosen} />
      <PillChoice
        label={t('health.dueAfter')}
        choices={gaps.map(({ label, ...gap }) => ({ label, value: dayOf(add(parseISO(given), gap)) }))}
        {...chosen}
      />
    </Column>
  );
}
