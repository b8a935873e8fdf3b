import { setAudioModeAsync } from 'expo-audio';
import { claimAudio } from './audio-session';

const modes = () => setAudioModeAsync.mock.calls.map(([mode]) => mode);

beforeEach(() => setAudioModeAsync.mockClear());

test('a click does not end background play', async () => {
  const stopCalming = await claimAudio('calming');
  const stopClick = await claimAudio('click');
  await stopClick();
  expect(modes().map((mode) => mode.shouldPlayInBackground)).toEqual([true, true, true]);
  await stopCalming();
  expect(modes().at(-1)).toMatchObject({ shouldPlayInBackground: false, interruptionMode: 'mixWithOthers' });
});

test('a recording interrupts other sounds, is left alone while it runs, and restores playback', async () => {
  const interrupt = jest.fn();
  const stopCalming = await claimAudio('calming', interrupt);
  const stopRecording = await claimAudio('recording');
  expect(interrupt).toHaveBeenCalledTimes(1);
  expect(modes().at(-1).allowsRecording).toBe(true);

  setAudioModeAsync.mockClear();
  await stopCalming();
  expect(modes()).toEqual([]);
  await stopRecording();
  await stopRecording();
  expect(modes()).toMatchObject([
    { allowsRecording: false, interruptionMode: 'doNotMix' },
    { allowsRecording: false, interruptionMode: 'mixWithOthers', playsInSilentMode: true },
  ]);
});

test('a refused claim holds nothing', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('in a call'));
  await expect(claimAudio('recording')).rejects.toThrow('in a call');
  const stop = await claimAudio('whistle');
  expect(modes().at(-1).allowsRecording).toBe(false);
  await stop();
});
