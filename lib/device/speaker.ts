// A sound lives until its signal is aborted. That may happen while it is still loading, so check before playing.
import { type AudioPlayerOptions, type AudioSource, type AudioStatus, createAudioPlayer } from 'expo-audio';
import { claimAudio } from './audio-session';
import { dropCachedFile } from './cache';
import { cacheWav } from './sound-files';

type OnStatus = (status: AudioStatus) => void;

/** Runs at once if the signal was aborted earlier. */
export function onAbort(signal: AbortSignal, tidy: () => void) {
  if (signal.aborted) tidy();
  else signal.addEventListener('abort', tidy);
}

export async function holdSpeaker(signal: AbortSignal, ...claim: Parameters<typeof claimAudio>) {
  const release = await claimAudio(...claim);
  // The next claim sets the whole mode again, so a failure here costs nothing.
  onAbort(signal, () => void release().catch(() => {}));
}

export function openPlayer(
  signal: AbortSignal,
  source: AudioSource,
  onStatus: OnStatus,
  options?: AudioPlayerOptions,
) {
  const player = createAudioPlayer(source, options);
  const subscription = player.addListener('playbackStatusUpdate', onStatus);
  onAbort(signal, () => {
    subscription.remove();
    player.pause();
    player.release();
  });
  return player;
}

/** The file is on disk only while its player lives. */
export async function openWav(
  signal: AbortSignal,
  wav: Uint8Array<ArrayBuffer>,
  onStatus: OnStatus,
  options?: AudioPlayerOptions,
) {
  const uri = await cacheWav(wav);
  const player = openPlayer(signal, uri, onStatus, options);
  onAbort(signal, () => dropCachedFile(uri));
  return player;
}
