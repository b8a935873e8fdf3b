import { type Whistle, whistleWav } from '../sound/whistle';
import { holdSpeaker, onAbort, openWav } from './speaker';

const RELEASE_MS = 80;

interface Options extends Whistle {
  sampleRate: number;
  /** A recording, a call or unplugged headphones stopped the tone. */
  onInterrupt(): void;
  onError(): void;
}

/** A player that is ready to sound the whistle. */
export async function openWhistle(
  signal: AbortSignal,
  { sampleRate, onInterrupt, onError, ...whistle }: Options,
) {
  await holdSpeaker(signal, 'whistle', onInterrupt);
  const muted = new AbortController();
  let started = false;
  const player = await openWav(muted.signal, whistleWav(whistle, sampleRate), ({ error }) => {
    if (error) onError();
    else if (!player.paused) started = true;
    else if (started && !player.isBuffering) onInterrupt();
  });
  // Muting first lets the phone's mixer ease the tone out, rather than cut it in mid-wave.
  onAbort(signal, () => {
    player.volume = 0;
    setTimeout(() => muted.abort(), RELEASE_MS);
  });
  return player;
}
