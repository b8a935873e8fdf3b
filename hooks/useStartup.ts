import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { fonts } from '@/constants/theme';
import { sweepCache } from '@/lib/device/cache';
import { restoreSettings } from '@/stores/settings';
import { followToday } from '@/stores/today';
import { preloadDogs } from './useDogs';

/** Loads what the first screen needs, all at once. */
export function useStartup() {
  const [fontsLoaded, fontError] = useFonts({
    [fonts.display]: require('@/assets/fonts/PlayfairDisplay-Medium.ttf'),
    [fonts.regular]: require('@/assets/fonts/Inter-Regular.ttf'),
    [fonts.medium]: require('@/assets/fonts/Inter-Medium.ttf'),
    [fonts.mono]: require('@/assets/fonts/JetBrainsMono-Regular.ttf'),
  });
  const [records, setRecords] = useState<'loading' | 'ready' | 'failed'>('loading');
  const [failure, setFailure] = useState<unknown>();

  useEffect(() => {
    if (records !== 'loading') return;
    Promise.all([restoreSettings(), preloadDogs()]).then(
      () => setRecords('ready'),
      (error: unknown) => {
        setFailure(error);
        setRecords('failed');
      },
    );
  }, [records]);

  useEffect(() => {
    sweepCache();
    return followToday();
  }, []);

  return {
    status: fontsLoaded || fontError ? records : 'loading',
    /** The latest failure. It stays through a retry, so the screen does not go blank. */
    failure,
    retry: () => setRecords('loading'),
  };
}
