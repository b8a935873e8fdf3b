import { t } from '@/i18n';
import { type Situation, SITUATIONS } from '@shared/contracts/result';
import { Field } from '../ui/Field';
import { PillChoice } from '../ui/Pill';

export function SituationPicker({
  value,
  onChange,
}: {
  value: Situation | null;
  onChange(situation: Situation | null): void;
}) {
  const choices = SITUATIONS.map((situation) => ({
    value: situation,
    label: t(`scans.situations.${situation}`),
  }));
  return (
    <Field label={t('scans.situation')}>
      <PillChoice
        label={t('scans.situation')}
        choices={choices}
        value={value}
        onChange={onChange}
        onClear={() => onChange(null)}
      />
    </Field>
  );
}
