import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { audio } from 'expo-audio';
import { openApp } from '@/dev/jest/app';
import { addDog } from '@/dev/jest/records';
import { fromPhone, moveAppTo, press, sounding } from '@/dev/jest/speaker';
import { dropCachedFile } from '@/lib/device/cache';
import { cacheWav } from '@/lib/device/sound-files';
import { whistleWav } from '@/lib/sound/whistle';
import { useWhistleSettings } from '@/stores/training';

jest.mock('@/lib/device/sound-files', () => ({ cacheWav: jest.fn() }));
jest.mock('@/lib/device/cache', () => ({ dropCachedFile: jest.fn(), sweepCache() {} }));

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const lastFileIs = (whistle) => Buffer.compare(cacheWav.mock.lastCall[0], whistleWav(whistle, 48_000)) === 0;

async function play() {
  await press('Play the whistle');
  await pass(1);
  expect(sounding()).toHaveLength(1);
}

beforeEach(async () => {
  cacheWav.mockReset().mockResolvedValue('whistle.wav');
  dropCachedFile.mockClear();
  useWhistleSettings.setState(useWhistleSettings.getInitialState());
  await addDog();
  await openApp('/train');
});

test('it follows its controls while it plays, and stops 60 s after it began', async () => {
  await play();
  expect(lastFileIs({ hz: 16_000, mode: 'pulse' })).toBe(true);
  await pass(30_000);
  await press('20 kHz', 'radio');
  await press('Lower the frequency');
  await press('Continuous', 'radio');
  await pass(29_000);
  await press('Louder');
  expect(cacheWav).toHaveBeenCalledTimes(2);
  expect(lastFileIs({ hz: 19_500, mode: 'continuous' })).toBe(true);
  expect(sounding()).toMatchObject([{ volume: 0.55 }]);

  await pass(1100);
  expect(sounding()).toEqual([]);
  await screen.findByText('Silent');
  await waitFor(() => expect(audio.players).toMatchObject([{ released: true }, { released: true }]));
  expect(dropCachedFile).toHaveBeenCalledTimes(2);
});

test.each([
  ['the section', () => press('Clicker', 'tab'), () => press('Whistle', 'tab')],
  ['the tab', () => press('Home', 'tab'), () => press('Train', 'tab')],
  ['the app', () => moveAppTo('background'), () => moveAppTo('active')],
])('leaving %s stops it without a timer, and coming back does not restart it', async (_, leave, comeBack) => {
  await play();
  await leave();
  expect(sounding()).toEqual([]);
  await comeBack();
  await pass(1000);
  await screen.findByText('Silent');
  expect(sounding()).toEqual([]);
});

test('at half the sample rate the slider moves on, and a warning takes the place of the tone', async () => {
  await press('20 kHz', 'radio');
  await play();
  const slider = () => screen.getByRole('adjustable', { name: 'Frequency' });
  for (let step = 0; step < 8; step++) {
    expect(screen.queryByText('Too high to play')).toBeNull();
    await fireEvent(slider(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  }
  await press('Play the whistle');
  await pass(1000);
  await screen.findByText('This device only plays below 24,000 Hz.');
  expect(sounding()).toEqual([]);
  await press('Raise the frequency');
  expect(slider()).toHaveAccessibilityValue({ now: 24_500 });
});

test('a whistle that is stopped while its file is written never sounds', async () => {
  const written = Promise.withResolvers();
  cacheWav.mockReturnValue(written.promise);
  await press('Play the whistle');
  await pass(1);
  await press('Stop the whistle');
  written.resolve('late.wav');
  await pass(1000);
  expect(audio.players).toMatchObject([{ starts: 0, released: true }]);
  expect(dropCachedFile).toHaveBeenCalledWith('late.wav');
});

test('it never says Playing after the phone has paused it, or after a failure', async () => {
  await play();
  await fromPhone(audio.players[0], { playing: true });
  await fromPhone(audio.players[0], { playing: false });
  expect(screen.getByText('Silent')).toBeOnTheScreen();

  cacheWav.mockRejectedValue(new Error('disk is full'));
  await press('Play the whistle');
  await screen.findByText('The sound did not play. Try again.');
  expect(screen.getByText('Silent')).toBeOnTheScreen();
});
