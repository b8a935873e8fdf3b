import { useEffect, useState } from 'react';
import { kindOfFailure } from '@/lib/failure';
import { listWalks, WALKS_PER_PAGE, weekOfWalks } from '@/lib/walks/records';
import type { CompletedWalk, Walk } from '@/lib/walks/walk';
import { useSettings } from '@/stores/settings';
import { useOnShow } from './navigation';
import { useAction } from './useAction';
import { useActiveDog, useDogs } from './useDogs';
import { useRecordPages } from './useRecordPages';
import { useRecords } from './useRecords';

export const useDistanceUnit = () => useSettings((settings) => settings.distanceUnit);

export function useWalkHistory(dogId: string) {
  const week = useRecords(['walk-week', dogId], () => weekOfWalks(dogId));
  const { rows: walks, loadMore } = useRecordPages<CompletedWalk>(['walks', dogId], WALKS_PER_PAGE, (after) =>
    listWalks(dogId, after),
  );
  return { week, walks, loadMore };
}

/** A walk stays with the dog that it began with. */
export function useDogOf(walk: Walk | undefined) {
  const activeDog = useActiveDog();
  return useDogs().find(({ id }) => id === walk?.dogId) ?? activeDog;
}

/** The present moment, renewed as each second of an active walk ends, while its screen is on show. */
export function useWalkClock({ resumedAt }: Walk) {
  const onShow = useOnShow();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (resumedAt === null || !onShow) return;
    let timer = setTimeout(function tick() {
      setNow(Date.now());
      timer = setTimeout(tick, 1000 - ((Date.now() - resumedAt) % 1000));
    });
    return () => clearTimeout(timer);
  }, [resumedAt, onShow]);
  return now;
}

/** An action that needs the location. Being refused it stays on screen, where other failures are toasts. */
export function useLocationAction(action: () => Promise<unknown>) {
  const [refusal, setRefusal] = useState<unknown>(null);
  const attempt = useAction(async () => {
    try {
      await action();
      setRefusal(null);
    } catch (error) {
      if (!['location_off', 'location_refused'].includes(kindOfFailure(error))) throw error;
      setRefusal(error);
    }
  });
  return { ...attempt, refusal };
}
export type LocationAction = ReturnType<typeof useLocationAction>;
