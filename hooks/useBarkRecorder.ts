import { useEffect, useRef, useState } from 'react';
import { captureSound } from '@/lib/bark/capture';
import { barsOf, durationOf, levelsOf, type Sound } from '@/lib/bark/levels';
import { measureBark, type Recording, WAVEFORM_BARS } from '@/lib/bark/measure';
import { askForMicrophone, type MicrophoneAccess, microphoneAccess } from '@/lib/device/microphone';
import { Failure } from '@/lib/failure';
import { useOnShow } from './navigation';
import { useAllowance } from './useAllowance';

const LIVE_BAR_MS = 50;
const AT_REST = { listening: false, elapsedMs: 0, bars: Array<number>(WAVEFORM_BARS).fill(0) };

function microphoneFailed(cause: unknown): never {
  throw new Failure('microphone', cause);
}

/** Records between `start` and `stop`. Leaving the screen or the app meanwhile drops the recording. */
export function useBarkRecorder(onRecorded: (recording: Recording) => void) {
  const onShow = useOnShow();
  const allowance = useAllowance('scans');
  const [access, setAccess] = useState<MicrophoneAccess>();
  const [live, setLive] = useState(AT_REST);
  const [problem, setProblem] = useState<unknown>(null);
  const current = useRef<{ stop: AbortController; dropped: boolean }>(null);
  // The situation may be chosen while the recording runs.
  const deliver = useRef(onRecorded);
  useEffect(() => {
    deliver.current = onRecorded;
  });

  useEffect(() => {
    if (!onShow) return;
    // The owner may be back from the phone's settings.
    microphoneAccess().then(setAccess, () => setAccess('undetermined'));
    return () => {
      if (!current.current) return;
      current.current.dropped = true;
      current.current.stop.abort();
    };
  }, [onShow]);

  function show(piece: Sound) {
    const added = barsOf(levelsOf(piece), Math.round(durationOf(piece) / LIVE_BAR_MS) || 1);
    setLive(({ elapsedMs, bars }) => ({
      listening: true,
      elapsedMs: elapsedMs + durationOf(piece),
      bars: [...bars, ...added].slice(-WAVEFORM_BARS),
    }));
  }

  async function start() {
    if (current.current) return;
    const take = (current.current = { stop: new AbortController(), dropped: false });
    setProblem(null);
    try {
      // The prompt swallows the finger's release, so a press that asks never records.
      if (access !== 'granted') return setAccess(await askForMicrophone().catch(microphoneFailed));
      if (!(await allowance.admit())) return;
      setLive({ ...AT_REST, listening: true });
      const sound = await captureSound(take.stop, show).catch(microphoneFailed);
      if (take.dropped) return;
      const heard = measureBark(sound);
      if (typeof heard === 'string') throw new Failure(heard);
      deliver.current(heard);
    } catch (error) {
      setProblem(error);
    } finally {
      current.current = null;
      setLive(AT_REST);
    }
  }

  return { ...live, access, problem, start: () => void start(), stop: () => current.current?.stop.abort() };
}

export type BarkRecorder = ReturnType<typeof useBarkRecorder>;
