import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { goBack } from '@/hooks/navigation';
import { useRecords } from '@/hooks/useRecords';
import { useDogOf } from '@/hooks/useWalks';
import { t } from '@/i18n';
import type { Dog } from '@/lib/dogs/profile';
import { getWalk } from '@/lib/walks/records';
import { MissingScreen } from '../shell/MissingScreen';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';

export type SavedWalkProps = NonNullable<Awaited<ReturnType<typeof getWalk>>> & { dog: Dog };

/** Loads the walk that the address names, and hands it to a screen. */
export function SavedWalk({ as: Loaded }: { as: ComponentType<SavedWalkProps> }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const saved = useRecords(['walk', id], () => getWalk(id));
  const dog = useDogOf(saved?.walk);
  if (saved === null) return <MissingScreen />;
  if (saved) return <Loaded {...saved} dog={dog} />;
  return (
    <Screen title={t('walks.title')} onBack={goBack}>
      <Skeleton heights={[320, 78, 64]} />
    </Screen>
  );
}
