import { type Whistle, whistleWav } from '../sound/whistle';
import { dropCachedFile } from './cache';
import { cacheWav } from './sound-files';
import { holdSpeaker, openPlayer } from './speaker';

const RELEASE_MS = 80;

interface Options extends Whistle {
  sampleRate: number;
  onInterrupt(): void;
  onError(): void;
}

/** A player that is ready to sound the whistle, or null when the signal was aborted first. */
export async function openWhistle(
  signal: AbortSignal,
  { sampleRate, onInterrupt, onError, ...whistle }: Options,
) {
  if (!(await holdSpeaker(signal, 'whistle', onInterrupt))) return null;
  const uri = await cacheWav(whistleWav(whistle, sampleRate));
  if (signal.aborted) {
    dropCachedFile(uri);
    return null;
  }

  const muted = new AbortController();
  const player = openPlayer(muted.signal, uri, ({ error }) => error && onError());
  // Muting first lets the phone's mixer ease the tone out, rather than cut it in mid-wave.
  signal.addEventListener('abort', () => {
    player.volume = 0;
    setTimeout(() => {
      muted.abort();
      dropCachedFile(uri);
    }, RELEASE_MS);
  });
  return player;
}
