import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import type { Sound } from '../bark/levels';

export type MicrophoneAccess = 'granted' | 'denied' | 'undetermined';

/** Never prompts. */
export const microphoneAccess = async (): Promise<MicrophoneAccess> =>
  (await getRecordingPermissionsAsync()).status;

export const askForMicrophone = async (): Promise<MicrophoneAccess> =>
  (await requestRecordingPermissionsAsync()).status;

/** Delivers about 100 ms of sound at a time, until the returned function is called. */
export async function openMicrophone(onSound: (sound: Sound) => void): Promise<() => void> {
  // Not `useAudioStream`: a stream that is released with its screen while still starting stays open on Android.
  // iOS keeps the requested rate for playback too, so a lower one would cut off the whistle.
  const stream = new AudioModule.AudioStream({ sampleRate: 48_000, channels: 1, encoding: 'float32' });
  const listener = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
    onSound({ samples: new Float32Array(data), sampleRate }),
  );
  function close() {
    listener.remove();
    stream.stop();
    stream.release();
  }
  await stream.start().catch((error: unknown) => {
    close();
    throw error;
  });
  return close;
}
