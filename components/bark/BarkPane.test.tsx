import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { audio, resetAudio, setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';
import { synthBarks } from '@/dev/bark/synth';
import { openApp } from '@/dev/jest/app';
import { addDog, rowsOf } from '@/dev/jest/records';
import { callFunction } from '@/lib/backend/functions';
import { dropCachedFile } from '@/lib/device/cache';
import { openSystemSettings } from '@/lib/device/system-settings';
import { Failure } from '@/lib/failure';
import { spendScan } from '@/lib/scans/records';
import { usedToday } from '@/lib/usage/records';
import { readBark } from '@shared/bark/reading';

jest.mock('@/lib/backend/functions', () => ({ callFunction: jest.fn() }));
jest.mock('@/lib/device/system-settings', () => ({ openSystemSettings: jest.fn() }));
jest.mock('@/lib/device/sound-files', () => ({ cacheWav: async () => 'bark.wav' }));
jest.mock('@/lib/device/cache', () => ({ dropCachedFile: jest.fn(), sweepCache() {} }));

const button = (name) => screen.findByRole('button', { name });
const press = async (name) => fireEvent.press(await button(name));
const microphoneIsOpen = () => audio.streams.some(({ isStreaming }) => isStreaming);

/** Plays barks into the open microphone, at a rate other than the one that was asked for. */
async function bark(options) {
  await waitFor(() => expect(microphoneIsOpen()).toBe(true));
  const { samples, sampleRate } = synthBarks({ sampleRate: 8_000, ...options });
  await act(() => {
    for (let at = 0; at < samples.length; at += 900)
      audio.streams.at(-1).emit({ data: samples.slice(at, at + 900).buffer, sampleRate });
  });
}

async function record(options) {
  await fireEvent(await button('Hold to record'), 'pressIn');
  await bark(options);
  await fireEvent(await button('Hold to record'), 'pressOut');
}

const expectGivenBack = () =>
  waitFor(() => {
    expect(audio.streams.at(-1)).toMatchObject({ isStreaming: false, released: true });
    expect(setAudioModeAsync.mock.lastCall[0].allowsRecording).toBe(false);
  });

async function openBark(changes) {
  Object.assign(resetAudio(), changes);
  callFunction.mockReset().mockImplementation(async (_name, body) => readBark(body));
  await addDog();
  await openApp('/translate?section=bark');
  await screen.findByText(/scans left/);
}

test('short, silent and voiceless recordings cost nothing', async () => {
  await openBark();
  await record({ seconds: 0.5 });
  await screen.findByText('Too short');
  await record({ gain: 0.001 });
  await screen.findByText('No bark heard');
  expect(callFunction).not.toHaveBeenCalled();
  await record({ noise: 1 });
  await screen.findByText('Unclear – try again');
  expect(screen.queryByText('Save to diary')).toBeNull();
  expect(await usedToday('scans')).toBe(0);
  await expectGivenBack();
});

test('a screen reader starts a recording, which ends itself at 15 s and is saved', async () => {
  await openBark();
  await fireEvent(await button('Hold to record'), 'accessibilityAction');
  await fireEvent.press(screen.getByRole('radio', { name: 'Visitor' }));
  await bark({ seconds: 16 });
  await press('Save to diary');
  await screen.findByText('2 of 3 scans left');
  expect(await rowsOf('scans')).toMatchObject([
    {
      kind: 'bark',
      result: 'alert',
      source: 'rules',
      situation: 'visitor',
      pitchHz: 420,
      durationMs: 15_000,
    },
  ]);
  await expectGivenBack();
});

test('with AI off the recording plays back, and the phone’s own rules read it', async () => {
  await openBark();
  callFunction.mockRejectedValue(new Failure('ai_off'));
  await record();
  await screen.findByText('AI is turned off');
  await press('Play the recording');
  await waitFor(() => expect(audio.players).toMatchObject([{ source: 'bark.wav', playing: true }]));
  await press('Read without AI');
  await screen.findByText('From rules, without AI');
  expect(callFunction).toHaveBeenCalledTimes(1);
  expect(audio.players).toMatchObject([{ playing: false, released: true }]);
  expect(dropCachedFile).toHaveBeenCalledWith('bark.wav');
});

test('the microphone is given back when it is slow, when it fails and when the app is left', async () => {
  const slow = Promise.withResolvers();
  await openBark({ starting: () => slow.promise });
  await press('Start recording');
  await press('Stop recording');
  await act(async () => slow.resolve());
  await screen.findByText('Too short');
  await expectGivenBack();

  audio.starting = () => Promise.reject(new Error('held by a call'));
  await press('Start recording');
  await screen.findByText('The microphone did not start');
  await expectGivenBack();

  resetAudio();
  await press('Start recording');
  await bark();
  await act(() => {
    AppState.currentState = 'background';
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
  });
  await expectGivenBack();
  AppState.currentState = 'active';
  await button('Start recording');
  expect(callFunction).not.toHaveBeenCalled();
});

test('the prompt starts no recording, and a refusal leads to the phone’s settings', async () => {
  await openBark({ permission: 'undetermined' });
  await button('Allow microphone');
  audio.permission = 'denied';
  await press('Allow microphone');
  await press('Settings');
  expect(openSystemSettings).toHaveBeenCalled();
  expect(audio.streams).toEqual([]);
});

test('a fourth scan leaves for the Paywall with the microphone closed', async () => {
  for (let used = 0; used < 3; used++) await spendScan();
  await openBark();
  await fireEvent(await button('Hold to record'), 'pressIn');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Hold to record' })).toBeNull());
  expect(audio.streams).toEqual([]);
});
