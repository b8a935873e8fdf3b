import { router } from 'expo-router';
import Dog from 'lucide-react-native/icons/dog';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useSwitchDog } from '@/hooks/useDogActions';
import { useDogs } from '@/hooks/useDogs';
import { t } from '@/i18n';
import { Pill, PillRow } from '../ui/Pill';

export function DogSwitcher({ activeId }: { activeId: string }) {
  const dogs = useDogs();
  const switchTo = useSwitchDog();
  return (
    <PillRow role="radiogroup" aria-label={t('dogs.all')} style={styles.row}>
      {dogs.map(({ id, name }) => (
        <Pill
          key={id}
          role="radio"
          aria-checked={id === activeId}
          selected={id === activeId}
          icon={Dog}
          label={name}
          onPress={() => switchTo(id)}
          style={styles.dog}
        />
      ))}
      <Pill
        icon={Plus}
        label={t('dogs.add')}
        text={dogs.length > 1 ? '' : undefined}
        onPress={() => router.navigate('/dog/new')}
      />
    </PillRow>
  );
}

const styles = StyleSheet.create({
  // A pill's touch target already leaves room under it.
  row: { marginBottom: -space.xs },
  dog: { maxWidth: '48%' },
});
