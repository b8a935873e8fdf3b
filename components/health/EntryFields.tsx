import type { EntryForm } from '@/hooks/useHealth';
import { t } from '@/i18n';
import type { HealthEntry } from '@/lib/health/entry';
import { FORM_FIELDS, type FormField, fieldsOf } from '@/lib/health/form';
import { describeEntry } from '@/lib/health/wording';
import { TextField } from '../ui/Field';
import { PillChoice } from '../ui/Pill';

const MOST_OFFERED = 4;

const KEYPADS = {
  food: 'text',
  name: 'text',
  dose: 'text',
  grams: 'numeric',
  ml: 'numeric',
  kg: 'decimal',
} as const;

export function TypedField({ form, field }: { form: EntryForm; field: FormField }) {
  const copy = field !== 'name' ? field : form.type === 'vaccine' ? 'vaccine' : 'medication';
  return (
    <TextField
      label={t(`health.fields.${copy}.label`, { unit: form.unit })}
      placeholder={t('health.example', { example: t(`health.fields.${copy}.example`) })}
      inputMode={KEYPADS[field]}
      // Autocorrect turns the names of medicines into other words.
      autoCorrect={field === 'food'}
      selectTextOnFocus={KEYPADS[field] !== 'text'}
      value={form.values[field]}
      error={form.errors[field]}
      onChangeText={(text) => form.set({ [field]: text })}
    />
  );
}

/** Fills the fields from an earlier entry. It is left out when the only one is already in them. */
export function RecentChoice({ form, recent }: { form: EntryForm; recent: HealthEntry[] }) {
  const { type, unit, values } = form;
  const offered = recent.slice(0, MOST_OFFERED);
  if (offered.length < (type === 'vaccine' ? 1 : 2)) return null;
  const shown = offered.find((entry) =>
    FORM_FIELDS[type].every((field) => values[field] === fieldsOf(entry, unit)[field]),
  );
  return (
    <PillChoice
      label={t('health.recent')}
      choices={offered.map((value) => ({ value, label: describeEntry(value, unit) }))}
      value={shown ?? null}
      onChange={(entry) => form.set(fieldsOf(entry, unit))}
    />
  );
}
