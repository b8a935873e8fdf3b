import { router, useIsFocused, useLocalSearchParams, usePreventRemove } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { t } from '@/i18n';
import { confirm } from '@/stores/feedback';

/** After a reload or a link there is no screen behind this one, so it goes Home. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export const confirmDiscard = (
  title: string = t('common.discardTitle'),
  message: string = t('common.discardMessage'),
) =>
  confirm({
    title,
    message,
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keep'),
    destructive: true,
  });

/** Asks before the screen closes with something unsaved. The result closes it unasked, as after a save. */
export function useLeaveGuard(unsaved: boolean, ask: () => Promise<boolean> = confirmDiscard) {
  const [released, setReleased] = useState(false);
  const allow = usePreventRemove(unsaved && !released, async ({ repeat }) => {
    if (!(await ask())) return;
    setReleased(true);
    repeat();
  });
  return () => {
    setReleased(true);
    allow();
    goBack();
  };
}

/** A tab's section lives in its address, so links and reloads land on it. */
export function useSection<Section extends { value: string }>(sections: readonly [Section, ...Section[]]) {
  const { section } = useLocalSearchParams();
  const current = sections.find(({ value }) => value === section) ?? sections[0];
  return [current, (next: string) => router.setParams({ section: next })] as const;
}

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False while another screen or another app is in front. */
export function useOnShow(): boolean {
  const inFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');
  return useIsFocused() && inFront;
}
