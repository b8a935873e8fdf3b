import { act, screen, waitFor } from '@testing-library/react-native';
import { audio, setAudioModeAsync } from 'expo-audio';
import { openApp } from '@/dev/jest/app';
import { addDog } from '@/dev/jest/records';
import { fromPhone, moveAppTo, press, sounding } from '@/dev/jest/speaker';
import { claimAudio } from '@/lib/device/audio-session';
import { stopCalming } from '@/stores/player';

const mode = () => setAudioModeAsync.mock.lastCall[0];

async function openCalming(settings) {
  await addDog();
  await openApp('/train?section=calming', settings);
}

async function play(title) {
  await press(new RegExp(title));
  await waitFor(() => expect(sounding()).toMatchObject([{ lockScreen: { title } }]));
  return sounding()[0];
}

/** Time passes and the player reports, but no JS timer runs. */
function passFrozen(player, seconds) {
  const now = performance.now();
  jest.spyOn(performance, 'now').mockReturnValue(now + 1000 * seconds);
  return fromPhone(player);
}

afterEach(() => act(stopCalming));

test('one track at a time loops on silent and in the background, and follows the lock screen', async () => {
  await openCalming();
  await play('Warm noise');
  setAudioModeAsync.mockClear();
  const player = await play('Slow piano');
  await moveAppTo('background');
  expect(audio.players).toMatchObject([{ released: true }, { playing: true, loop: true }]);
  expect(setAudioModeAsync).not.toHaveBeenCalledWith(
    expect.objectContaining({ shouldPlayInBackground: false }),
  );
  expect(mode()).toMatchObject({ playsInSilentMode: true, interruptionMode: 'doNotMixPersistent' });

  await fromPhone(player, { playing: false });
  await press('Play');
  expect(sounding()).toEqual([player]);
  await press('Stop and close the player');
  expect(player.released).toBe(true);
  expect(mode()).toMatchObject({ shouldPlayInBackground: false, interruptionMode: 'mixWithOthers' });
});

test.each([15, 30, 60])(
  'a %i minute timer fades out with JS timers frozen, and waits out a pause',
  async (minutes) => {
    await openCalming();
    const player = await play('Steady fan');
    await press(`${minutes} min`, 'radio');
    await fromPhone(player, { playing: false });
    await passFrozen(player, 7200);
    await fromPhone(player, { playing: true });

    await passFrozen(player, 60 * minutes - 45);
    expect(player.volume).toBe(1);
    expect(screen.getByText('0:45 left')).toBeOnTheScreen();
    await passFrozen(player, 30);
    expect(player.volume).toBeCloseTo(0.25);
    await passFrozen(player, 14);
    expect(player).toMatchObject({ playing: true, volume: expect.closeTo(0) });
    await passFrozen(player, 1);
    expect(player.playing).toBe(false);

    await fromPhone(player, { playing: true });
    expect(player.volume).toBe(1);
    expect(screen.getByText(`${minutes}:00 left`)).toBeOnTheScreen();
  },
);

test('turning the timer off during the fade brings the sound back for good', async () => {
  await openCalming();
  const player = await play('Steady fan');
  await press('15 min', 'radio');
  await passFrozen(player, 890);
  await press('Off', 'radio');
  await passFrozen(player, 7200);
  expect(player).toMatchObject({ playing: true, volume: 1 });
});

test('a Premium lapse never cuts a playing track, which locks once it stops', async () => {
  await openCalming({ entitlement: 'premium', entitlementCheckedAt: Date.now() });
  const player = await play('Soft rain');
  await moveAppTo('background');
  jest.setSystemTime(Date.now() + 8 * 86_400_000);
  await moveAppTo('active');
  await waitFor(() => expect(screen.getAllByLabelText('locked')).toHaveLength(8));
  await fromPhone(player);
  expect(sounding()).toEqual([player]);

  await press('Pause');
  expect(screen.getAllByLabelText('locked')).toHaveLength(9);
  await press('Play');
  await screen.findByRole('button', { name: 'Subscribe' });
  expect(sounding()).toEqual([]);
});

test('a recording and a failure each stop the track, and Play starts it again', async () => {
  await openCalming();
  await play('Warm noise');
  await act(async () => (await claimAudio('recording'))());
  expect(sounding()).toEqual([]);

  await fromPhone(await play('Warm noise'), { error: 'decoder failed' });
  await screen.findByText('The sound did not play. Try again.');
  expect(sounding()).toEqual([]);
  await press('Play');
  await waitFor(() => expect(sounding()).toHaveLength(1));
});

test('a track that is paused while it loads stays silent', async () => {
  await openCalming();
  const slow = Promise.withResolvers();
  setAudioModeAsync.mockReturnValueOnce(slow.promise);
  await press(/Warm noise/);
  await press('Pause');
  await act(async () => slow.resolve());
  await waitFor(() => expect(audio.players).toMatchObject([{ starts: 0 }]));
});
