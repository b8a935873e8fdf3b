import Clock from 'lucide-react-native/icons/clock';
import { type OpenEntry, useEntryForm } from '@/hooks/useHealth';
import { t } from '@/i18n';
import { FORM_FIELDS } from '@/lib/health/form';
import { nameKey } from '@/lib/health/records';
import { describeEntry, describeLastDose, describeMoment } from '@/lib/health/wording';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Field';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { DueField, WhenFields } from './DateFields';
import { RecentChoice, TypedField } from './EntryFields';

/** The form for all five types, new or edited. */
export function EntrySheet(open: OpenEntry) {
  const { type, edited, recent } = open;
  const form = useEntryForm(open);
  const lastDose = recent.find(({ name }) => name && nameKey(name) === nameKey(form.values.name));

  const footer = (
    <>
      {Object.keys(form.errors).length > 0 && (
        <Text variant="caption" centred>
          {t('health.errors.notSaved')}
        </Text>
      )}
      <Row align="stretch">
        {edited && (
          <Button grow variant="dangerOutline" label={t('common.delete')} onPress={form.remove.run} />
        )}
        <Button grow label={t('common.save')} busy={form.busy} onPress={form.submit} />
      </Row>
    </>
  );

  return (
    <Sheet title={t(edited ? 'health.edit' : `health.add.${type}`)} onClose={form.dismiss} footer={footer}>
      {lastDose && (
        <Notice
          tone={type === 'medication' ? 'amber' : 'plain'}
          icon={Clock}
          title={describeLastDose(lastDose.at)}
          message={`${describeEntry(lastDose, form.unit)} · ${describeMoment(lastDose.at)}`}
        />
      )}
      <RecentChoice form={form} recent={recent} />
      {FORM_FIELDS[type].map((field) => (
        <TypedField key={field} form={form} field={field} />
      ))}
      <WhenFields form={form} editing={Boolean(edited)} />
      {type === 'vaccine' && <DueField form={form} />}
      <TextField
        label={t('health.note')}
        value={form.values.note}
        error={form.errors.note}
        onChangeText={(note) => form.set({ note })}
      />
    </Sheet>
  );
}
