import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { useActiveDog } from '@/hooks/useDogs';
import { t } from '@/i18n';
import { InsightTeaser } from '../insights/InsightTeaser';
import { Boundary } from '../shell/Boundary';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { DogCard } from './DogCard';
import { DogSwitcher } from './DogSwitcher';
import { MoodCard } from './MoodCard';
import { ProgressTiles } from './ProgressTiles';

export function HomeScreen() {
  const dog = useActiveDog();
  return (
    <Screen
      inTabs
      title={t('common.appName')}
      action={
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      }
    >
      <DogSwitcher activeId={dog.id} />
      <DogCard dog={dog} />
      <Boundary>
        <MoodCard dog={dog} />
        <ProgressTiles dogId={dog.id} />
        <InsightTeaser />
      </Boundary>
    </Screen>
  );
}
