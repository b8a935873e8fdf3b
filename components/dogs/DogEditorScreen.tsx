import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { goBack, useLeaveGuard } from '@/hooks/navigation';
import { useDeleteDog } from '@/hooks/useDogActions';
import { useDogForm } from '@/hooks/useDogForm';
import { useDogs } from '@/hooks/useDogs';
import { t } from '@/i18n';
import type { Dog } from '@/lib/dogs/profile';
import { MissingScreen } from '../shell/MissingScreen';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { DogFields } from './DogFields';

export function DogEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DogEditor key={id} id={id} />;
}

function DogEditor({ id }: { id: string }) {
  // Held from the start, so that the screen stays whole while it slides away after a delete.
  const [dog] = useState(useDogs().find((candidate) => candidate.id === id));
  const form = useDogForm(dog);
  const leave = useLeaveGuard(form.changed);
  if (!dog && id !== 'new') return <MissingScreen />;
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
      <Column gap="xl">
        <DogFields form={form} />
        {dog && <DeleteButton dog={dog} onDeleted={leave} />}
      </Column>
    </Screen>
  );
}

function DeleteButton({ dog, onDeleted }: { dog: Dog; onDeleted(): void }) {
  const { run, busy } = useDeleteDog(dog, onDeleted);
  return <Button variant="dangerOutline" icon={Trash} label={t('dogs.delete')} busy={busy} onPress={run} />;
}
