// A sound lives until its signal is aborted, which may happen while it is still loading.
import { type AudioPlayerOptions, type AudioSource, type AudioStatus, createAudioPlayer } from 'expo-audio';
import { claimAudio } from './audio-session';

/** Holds the audio session until the signal is aborted. False when that has happened already. */
export async function holdSpeaker(signal: AbortSignal, ...claim: Parameters<typeof claimAudio>) {
  const release = await claimAudio(...claim);
  // The next claim sets the whole mode again, so a failure here costs nothing.
  const giveBack = () => void release().catch(() => {});
  if (signal.aborted) giveBack();
  else signal.addEventListener('abort', giveBack);
  return !signal.aborted;
}

export function openPlayer(
  signal: AbortSignal,
  source: AudioSource,
  onStatus: (status: AudioStatus) => void,
  options?: AudioPlayerOptions,
) {
  const player = createAudioPlayer(source, options);
  const subscription = player.addListener('playbackStatusUpdate', onStatus);
  signal.addEventListener('abort', () => {
    subscription.remove();
    player.pause();
    player.release();
  });
  return player;
}
