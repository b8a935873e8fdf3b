// The only module that sets the phone's audio mode.
import { type AudioMode, setAudioModeAsync } from 'expo-audio';

type Use = 'recording' | 'whistle' | 'click' | 'calming';

const holders = new Set<{ use: Use; interrupt?: () => void }>();
let applied: Promise<void> = Promise.resolve();

// Every field is always given: iOS resets any that is left out.
function currentMode(): AudioMode {
  const uses = [...holders].map(({ use }) => use);
  const recording = uses.includes('recording');
  const calming = uses.includes('calming');
  return {
    playsInSilentMode: true,
    allowsRecording: recording,
    allowsBackgroundRecording: false,
    shouldPlayInBackground: calming,
    shouldRouteThroughEarpiece: false,
    interruptionMode: recording || calming ? 'doNotMix' : 'mixWithOthers',
  };
}

const apply = () => (applied = applied.catch(() => {}).then(() => setAudioModeAsync(currentMode())));

/**
 * Readies the audio session for one use, and returns the way to give it back. Sounds may overlap,
 * but a recording first interrupts them all, so that it never hears the phone itself.
 */
export async function claimAudio(use: Use, interrupt?: () => void): Promise<() => Promise<void>> {
  if (use === 'recording') for (const other of [...holders]) other.interrupt?.();
  const holder = { use, interrupt };
  holders.add(holder);
  await apply().catch((error: unknown) => {
    holders.delete(holder);
    throw error;
  });
  return async () => {
    if (holders.delete(holder)) await apply();
  };
}
