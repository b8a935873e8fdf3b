import { useLocalSearchParams } from 'expo-router';
import { goBack, useLeaveGuard } from '@/hooks/navigation';
import { useDogForm } from '@/hooks/useDogForm';
import { useDogs } from '@/hooks/useDogs';
import { t } from '@/i18n';
import type { Dog } from '@/lib/dogs/profile';
import { MissingScreen } from '../shell/MissingScreen';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { DogFields } from './DogFields';

export function DogEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const dog = useDogs().find((candidate) => candidate.id === id);
  return dog || id === 'new' ? <DogEditor key={id} dog={dog} /> : <MissingScreen />;
}

function DogEditor({ dog }: { dog?: Dog }) {
  const form = useDogForm(dog);
  const leave = useLeaveGuard(form.changed);
  return (
    <Screen
      title={t(dog ? 'dogs.editTitle' : 'dogs.addTitle')}
      onBack={goBack}
      footer={
        <Button
          label={t('common.save')}
          busy={form.busy}
          onPress={async () => (await form.submit()) && leave()}
        />
      }
    >
      <DogFields form={form} />
    </Screen>
  );
}
