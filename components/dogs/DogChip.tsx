import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import DogIcon from 'lucide-react-native/icons/dog';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useSwitchDog } from '@/hooks/useDogActions';
import { useActiveDog, useDogs } from '@/hooks/useDogs';
import { t } from '@/i18n';
import { breedAndAge } from '@/lib/dogs/age';
import type { Dog } from '@/lib/dogs/profile';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { RowsPanel } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DogPhoto } from './DogPhoto';

/** Names the active dog in a header, and opens the choice of dogs. */
export function DogChip() {
  const active = useActiveDog();
  const dogs = useDogs();
  const switchTo = useSwitchDog();
  const [open, setOpen] = useState(false);

  const closeThen = (next: () => unknown) => () => {
    setOpen(false);
    next();
  };

  return (
    <>
      <Pill
        icon={DogIcon}
        label={t('dogs.switch', { name: active.name })}
        text={active.name}
        onPress={() => setOpen(true)}
        style={styles.chip}
      />
      {open && (
        <Sheet title={t('dogs.all')} onClose={() => setOpen(false)}>
          <Column role="radiogroup" aria-label={t('dogs.all')}>
            <RowsPanel>
              {dogs.map((dog) => (
                <DogRow
                  key={dog.id}
                  dog={dog}
                  active={dog.id === active.id}
                  onPress={closeThen(() => switchTo(dog.id))}
                />
              ))}
            </RowsPanel>
          </Column>
          <Button
            variant="secondary"
            icon={Plus}
            label={t('dogs.add')}
            onPress={closeThen(() => router.push('/dog/new'))}
          />
        </Sheet>
      )}
    </>
  );
}

function DogRow({ dog, active, onPress }: { dog: Dog; active: boolean; onPress(): void }) {
  const about = breedAndAge(dog);
  return (
    <Touchable
      role="radio"
      aria-checked={active}
      label={dog.name}
      accessibilityHint={about}
      onPress={onPress}
      style={styles.row}
    >
      <DogPhoto uri={dog.photoUri} size={48} />
      <Column grow gap="none">
        <Text variant="heading">{dog.name}</Text>
        {about ? <Text variant="supporting">{about}</Text> : null}
      </Column>
      {active && <Icon icon={CircleCheck} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.stack, paddingVertical: space.stack },
});
