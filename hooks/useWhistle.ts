import { useEffect, useState } from 'react';
import { outputRate } from '@/lib/device/output-rate';
import { openWhistle } from '@/lib/device/whistle';
import { isPlayable, WHISTLE_SECONDS } from '@/lib/sound/whistle';
import { reportSoundFailure } from '@/stores/player';
import { useWhistleSettings } from '@/stores/training';
import { useOnShow } from './navigation';

/** A moving slider must rest this long before its tone is made. */
const SETTLE_MS = 120;

/** One session of the whistle. A change of pitch or mode retunes it, and adds no time. */
export function useWhistle() {
  const { hz, mode } = useWhistleSettings();
  const [sampleRate] = useState(outputRate);
  const [startedAt, setStartedAt] = useState<number | null>(null);
  const [elapsed, setElapsed] = useState(0);
  const onShow = useOnShow();
  const playable = isPlayable(hz, sampleRate);
  const sounding = startedAt !== null;

  if (sounding && !(onShow && playable && elapsed < WHISTLE_SECONDS)) setStartedAt(null);

  useEffect(() => {
    if (startedAt === null) return;
    const clock = setInterval(() => setElapsed(Math.floor((performance.now() - startedAt) / 1000)), 100);
    return () => clearInterval(clock);
  }, [startedAt]);

  useEffect(() => {
    if (startedAt === null) return;
    const life = new AbortController();
    const onInterrupt = () => setStartedAt(null);
    function onError() {
      onInterrupt();
      reportSoundFailure();
    }
    async function sound() {
      const player = await openWhistle(life.signal, { hz, mode, sampleRate, onInterrupt, onError });
      if (life.signal.aborted) return;
      const followVolume = () => (player.volume = useWhistleSettings.getState().volume / 100);
      life.signal.addEventListener('abort', useWhistleSettings.subscribe(followVolume));
      followVolume();
      player.play();
    }
    const retuning = performance.now() - startedAt > SETTLE_MS;
    const wait = setTimeout(() => sound().catch(onError), retuning ? SETTLE_MS : 0);
    return () => {
      clearTimeout(wait);
      life.abort();
    };
  }, [startedAt, hz, mode, sampleRate]);

  return {
    sounding,
    playable,
    limitHz: sampleRate / 2,
    secondsLeft: WHISTLE_SECONDS - (sounding ? elapsed : 0),
    toggle() {
      setElapsed(0);
      setStartedAt(sounding ? null : performance.now());
    },
  };
}
