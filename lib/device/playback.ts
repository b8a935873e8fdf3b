import { createAudioPlayer } from 'expo-audio';
import type { Sound } from '../bark/levels';
import { stopped } from '../bark/stopped';
import { encodeWav } from '../sound/wav';
import { claimAudio } from './audio-session';
import { dropCachedFile } from './cache';
import { cacheWav } from './sound-files';

type OnProgress = (playedMs: number) => void;

async function playFile(uri: string, signal: AbortSignal, onProgress: OnProgress) {
  const player = createAudioPlayer(uri, { updateInterval: 100 });
  try {
    await new Promise<void>((resolve, reject) => {
      void stopped(signal).then(resolve);
      player.addListener('playbackStatusUpdate', ({ currentTime, didJustFinish, error }) => {
        if (error) reject(new Error(error));
        else if (didJustFinish) resolve();
        else onProgress(1000 * currentTime);
      });
      player.play();
    });
  } finally {
    player.pause();
    player.release();
  }
}

/** Plays a sound to its end, or until `stop` is aborted. It is on disk only while it plays. */
export async function playSound(
  { samples, sampleRate }: Sound,
  stop: AbortController,
  onProgress: OnProgress,
) {
  const release = await claimAudio('playback', () => stop.abort());
  try {
    const uri = await cacheWav(encodeWav(samples, sampleRate));
    await playFile(uri, stop.signal, onProgress).finally(() => dropCachedFile(uri));
  } finally {
    await release();
  }
}
