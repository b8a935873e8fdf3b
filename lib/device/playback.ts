import type { Sound } from '../bark/levels';
import { stopped } from '../bark/stopped';
import { encodeWav } from '../sound/wav';
import { holdSpeaker, openWav } from './speaker';

/** Plays a recording to its end, or until `stop` is aborted. */
export async function playSound(
  { samples, sampleRate }: Sound,
  stop: AbortController,
  onProgress: (playedMs: number) => void,
) {
  let failure: Error | undefined;
  try {
    await holdSpeaker(stop.signal, 'playback', () => stop.abort());
    const player = await openWav(
      stop.signal,
      encodeWav(samples, sampleRate),
      ({ currentTime, didJustFinish, error }) => {
        if (error) failure = new Error(error);
        if (error || didJustFinish) stop.abort();
        else onProgress(1000 * currentTime);
      },
      { updateInterval: 100 },
    );
    if (!stop.signal.aborted) player.play();
    await stopped(stop.signal);
    if (failure) throw failure;
  } finally {
    stop.abort();
  }
}
