import { useEffect, useRef, useState } from 'react';
import { durationOf, type Sound } from '@/lib/bark/levels';
import { playSound } from '@/lib/device/playback';
import { useOnShow } from './navigation';
import { useAction } from './useAction';

/** Plays a recording back, and stops when its screen or the app is left. */
export function usePlayback(sound: Sound) {
  const onShow = useOnShow();
  const current = useRef<AbortController>(null);
  const [playedMs, setPlayedMs] = useState(0);
  const { run, busy } = useAction(() => {
    setPlayedMs(0);
    current.current = new AbortController();
    return playSound(sound, current.current, setPlayedMs);
  });

  useEffect(() => () => current.current?.abort(), [onShow]);

  return {
    playing: busy,
    share: playedMs / durationOf(sound),
    toggle: () => (busy ? current.current?.abort() : void run()),
  };
}
