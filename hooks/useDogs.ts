import { createContext, use } from 'react';
import type { Dog } from '@/lib/dogs/profile';
import { listDogs } from '@/lib/dogs/records';
import { useSettings } from '@/stores/settings';
import { queryClient, useRecords } from './useRecords';

const KEY = ['dogs'];

export const preloadDogs = async () => void queryClient.setQueryData(KEY, await listDogs());

export const useDogs = () => useRecords(KEY, listDogs) ?? [];

/** The chosen dog, or the first. Undefined until onboarding is complete. */
export function useChosenDog(): Dog | undefined {
  const dogs = useDogs();
  const accepted = useSettings((settings) => settings.disclaimerAccepted);
  const id = useSettings((settings) => settings.activeDogId);
  return accepted ? (dogs.find((dog) => dog.id === id) ?? dogs[0]) : undefined;
}

export const ActiveDog = createContext<Dog | null>(null);

/** For any screen past onboarding, where there always is one. */
export function useActiveDog(): Dog {
  const dog = use(ActiveDog);
  if (!dog) throw new Error('useActiveDog needs the app layout above it.');
  return dog;
}
