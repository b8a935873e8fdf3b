import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { useActiveDog } from '@/hooks/useDogs';
import { type LocationAction, useLocationAction } from '@/hooks/useWalks';
import { t } from '@/i18n';
import { startWalk, useLiveWalk } from '@/stores/walk';
import { Button } from '../ui/Button';

export function useStartWalk() {
  const dog = useActiveDog();
  return useLocationAction(async () => {
    if (!useLiveWalk.getState()) await startWalk(dog.id);
    router.navigate('/walk/live');
  });
}

export function StartWalk({ action: { run, busy } }: { action: LocationAction }) {
  const underWay = useLiveWalk(Boolean);
  return (
    <Button
      icon={Footprints}
      label={t(underWay ? 'walks.return' : 'walks.start')}
      busy={busy}
      onPress={run}
    />
  );
}
