import { Redirect, Stack } from 'expo-router';
import { useAccountSync } from '@/hooks/useAccountSync';
import { ActiveDog, useChosenDog } from '@/hooks/useDogs';
import { useReminderSync } from '@/hooks/useReminderSync';
import { Celebration } from '../achievements/Celebration';

/** What runs whichever screen is open. It is its own component, so its updates redraw no screen. */
function Upkeep() {
  useAccountSync();
  useReminderSync();
  return <Celebration />;
}

/** Every screen under this has an accepted disclaimer and a dog. */
export function AppLayout() {
  const dog = useChosenDog();
  if (!dog) return <Redirect href="/welcome" />;
  return (
    <ActiveDog value={dog}>
      <Stack screenOptions={{ headerShown: false }} />
      <Upkeep />
    </ActiveDog>
  );
}
