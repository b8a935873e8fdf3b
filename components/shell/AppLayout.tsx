import { Redirect, Stack } from 'expo-router';
import { ActiveDog, useChosenDog } from '@/hooks/useDogs';

/** Every screen under this has an accepted disclaimer and a dog. */
export function AppLayout() {
  const dog = useChosenDog();
  if (!dog) return <Redirect href="/welcome" />;
  return (
    <ActiveDog value={dog}>
      <Stack screenOptions={{ headerShown: false }} />
    </ActiveDog>
  );
}
