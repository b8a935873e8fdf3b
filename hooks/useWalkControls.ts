import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { t } from '@/i18n';
import type { DiaryMood } from '@/lib/diary/entry';
import { Failure } from '@/lib/failure';
import { type Marker, movingSeconds, SHORTEST_WALK_S } from '@/lib/walks/walk';
import { confirm, toast } from '@/stores/feedback';
import { abandonWalk, finishWalk, type LiveWalk, pauseWalk, resumeWalk } from '@/stores/walk';
import { goBack } from './navigation';
import { useAction } from './useAction';
import { useLocationAction } from './useWalks';

/** What the buttons of the live map do. */
export function useWalkControls({ walk, position }: LiveWalk) {
  const active = walk.status === 'active';
  const [newMarker, setNewMarker] = useState<Marker | null>(null);
  const [stopped, setStopped] = useState<{ wasActive: boolean } | null>(null);
  const resume = useLocationAction(resumeWalk);

  async function offerToDiscard() {
    const discard = await confirm({
      title: t('walks.short.title'),
      message: t('walks.short.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t(active ? 'walks.short.keep' : 'common.keep'),
      destructive: true,
    });
    if (!discard) return;
    await abandonWalk();
    toast(t('walks.short.discarded'));
    goBack();
  }

  return {
    resume,
    pause: useAction(pauseWalk),

    newMarker,
    closeMarker: () => setNewMarker(null),
    /** The marker goes where the tap was, however far the dog pulls while it is being named. */
    dropMarker: useAction(async () => {
      if (!position) throw new Failure('no_position');
      const { lat, lng } = position;
      setNewMarker({ id: randomUUID(), walkId: walk.id, lat, lng, label: '', createdAt: Date.now() });
    }),

    choosingMood: stopped !== null,
    stop: useAction(async () => {
      if (movingSeconds(walk, Date.now()) < SHORTEST_WALK_S) return offerToDiscard();
      await pauseWalk();
      setStopped({ wasActive: active });
    }),
    undoStop() {
      setStopped(null);
      if (stopped?.wasActive) void resume.run();
    },
    finish: useAction(async (mood: DiaryMood | null) => {
      await finishWalk(mood);
      setStopped(null);
      router.replace(`/walk/summary/${walk.id}`);
    }),
  };
}
