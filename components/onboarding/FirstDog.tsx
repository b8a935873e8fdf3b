import { useDogForm } from '@/hooks/useDogForm';
import { t } from '@/i18n';
import { ImportRow } from '../backup/ImportRow';
import { DogFields } from '../dogs/DogFields';
import { Group } from '../settings/Group';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Screen } from '../ui/Screen';

export function FirstDog() {
  const form = useDogForm();
  return (
    <Screen
      title={t('onboarding.dogTitle')}
      footer={<Button label={t('onboarding.finish')} busy={form.busy} onPress={form.submit} />}
    >
      <Column gap="lg">
        <DogFields form={form} />
        <Group label={t('onboarding.returning')}>
          <ImportRow />
        </Group>
      </Column>
    </Screen>
  );
}
