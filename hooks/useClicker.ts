import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { t } from '@/i18n';
import { openClicker } from '@/lib/device/clicker';
import { addClick, openSession } from '@/lib/training/records';
import { toast } from '@/stores/feedback';
import { reportSoundFailure } from '@/stores/player';
import { useOnShow } from './navigation';
import { queryClient, useRecords } from './useRecords';

/** The dog's open session, and the way to click. Each click is stored as it happens. */
export function useClicker(dogId: string) {
  const key = ['training', dogId, 'open'];
  const session = useRecords(key, () => openSession(dogId));
  const onShow = useOnShow();
  const sound = useRef<() => void>(undefined);

  useEffect(() => {
    if (!onShow) return;
    const life = new AbortController();
    sound.current = openClicker(life.signal, reportSoundFailure);
    return () => life.abort();
  }, [onShow]);

  function click() {
    sound.current?.();
    void impactAsync(ImpactFeedbackStyle.Rigid);
    addClick(dogId).then(
      (stored) => queryClient.setQueryData(key, stored),
      () => toast(t('train.clicker.notCounted'), 'red'),
    );
  }

  return { session, click };
}
