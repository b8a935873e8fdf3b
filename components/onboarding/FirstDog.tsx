import { useDogForm } from '@/hooks/useDogForm';
import { t } from '@/i18n';
import { DogFields } from '../dogs/DogFields';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';

export function FirstDog() {
  const form = useDogForm();
  return (
    <Screen
      title={t('onboarding.dogTitle')}
      footer={<Button label={t('onboarding.finish')} busy={form.busy} onPress={form.submit} />}
    >
      <DogFields form={form} />
    </Screen>
  );
}
