import { useActiveDog } from '@/hooks/useDogs';
import { t } from '@/i18n';
import { Screen } from '../ui/Screen';
import { DogCard } from './DogCard';
import { MoodCard } from './MoodCard';

export function HomeScreen() {
  const dog = useActiveDog();
  return (
    <Screen inTabs title={t('common.appName')}>
      <DogCard dog={dog} />
      <MoodCard dog={dog} />
    </Screen>
  );
}
