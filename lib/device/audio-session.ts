// The only module that sets the phone's audio mode.
import { type AudioMode, setAudioModeAsync } from 'expo-audio';
import { makeQueue } from '../queue';

type Use = 'recording' | 'playback' | 'whistle' | 'click' | 'calming';

const holders = new Set<{ use: Use; interrupt?: () => void }>();
const inTurn = makeQueue();

const inUse = (wanted: Use) => [...holders].some(({ use }) => use === wanted);

// Every field is always given: iOS resets any that is left out.
function currentMode(): AudioMode {
  const recording = inUse('recording');
  const calming = inUse('calming');
  return {
    playsInSilentMode: true,
    allowsRecording: recording,
    allowsBackgroundRecording: false,
    shouldPlayInBackground: calming,
    shouldRouteThroughEarpiece: false,
    // Persistent, so that another app's music is not invited back when the sleep timer ends.
    interruptionMode: recording ? 'doNotMix' : calming ? 'doNotMixPersistent' : 'mixWithOthers',
  };
}

const apply = (changes?: Partial<AudioMode>) =>
  inTurn(() => setAudioModeAsync({ ...currentMode(), ...changes }));

/** On iOS a change of mode would take the session from an open microphone, so it waits for the recording's end. */
async function applyFor(use: Use) {
  if (use === 'recording' || !inUse('recording')) await apply();
}

/**
 * Readies the audio session for one use, and returns the way to give it back. Sounds may overlap,
 * but a recording first interrupts them all, so that it never hears the phone itself.
 */
export async function claimAudio(use: Use, interrupt?: () => void): Promise<() => Promise<void>> {
  if (use === 'recording') for (const other of [...holders]) other.interrupt?.();
  const holder = { use, interrupt };
  holders.add(holder);
  await applyFor(use).catch((error: unknown) => {
    holders.delete(holder);
    throw error;
  });
  return async () => {
    if (!holders.delete(holder)) return;
    // A recording leaves iOS in its quiet measurement mode, which expo-audio ends only for `doNotMix`.
    if (use === 'recording') await apply({ interruptionMode: 'doNotMix' });
    await applyFor(use);
  };
}
