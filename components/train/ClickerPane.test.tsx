import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { audio } from 'expo-audio';
import { impactAsync } from 'expo-haptics';
import { openApp } from '@/dev/jest/app';
import { addDog, failNext, rowsOf } from '@/dev/jest/records';
import { fromPhone, press } from '@/dev/jest/speaker';
import { addClick, endSession } from '@/lib/training/records';
import { changeSettings } from '@/stores/settings';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));

const button = () => screen.findByRole('button', { name: 'Click' });
const clicksHeard = () => audio.players.reduce((sum, { starts }) => sum + starts, 0);
const typeCue = (cue) => fireEvent.changeText(screen.getByLabelText('Cue word'), cue);

async function click(times) {
  for (let count = 0; count < times; count++) {
    await fireEvent(await button(), 'pressIn');
    await fireEvent.press(await button());
  }
}

let dog;
beforeEach(async () => {
  impactAsync.mockClear();
  dog = await addDog();
  await openApp('/train?section=clicker');
  await screen.findByText('No sessions yet');
});

test('ten fast presses give ten clicks and ten haptics as the finger lands, from preloaded players', async () => {
  const preloaded = audio.players.length;
  for (let count = 1; count <= 10; count++) {
    await fireEvent(await button(), 'pressIn');
    expect(clicksHeard()).toBe(count);
    expect(impactAsync).toHaveBeenCalledTimes(count);
    await fireEvent.press(await button());
  }
  await screen.findByText('10 clicks');
  expect(clicksHeard()).toBe(10);
  expect(audio.players).toHaveLength(preloaded);
});

test('a touch and a screen reader’s press each click once, and a finished player rewinds in silence', async () => {
  await userEvent.press(await button());
  await fromPhone(audio.players[0], { didJustFinish: true });
  expect(audio.players[0]).toMatchObject({ starts: 1, atStart: true });
  await press('Click');
  await screen.findByText('2 clicks');
  expect(clicksHeard()).toBe(2);
});

test('the count and the cue survive leaving, stay with their dog, and are saved at the end', async () => {
  await click(3);
  await typeCue(' Sit ');
  await press('Whistle', 'tab');
  expect(audio.players.filter(({ released }) => !released)).toEqual([]);
  await press('Clicker', 'tab');
  await screen.findByText('3 clicks');
  expect(await rowsOf('training_sessions')).toMatchObject([{ clicks: 3, endedAt: null }]);

  await act(async () => changeSettings({ activeDogId: (await addDog('Juno')).id }));
  await screen.findByText('0 clicks');
  await act(() => changeSettings({ activeDogId: dog.id }));
  await click(1);
  await screen.findByText('4 clicks');
  await press('End session');
  await screen.findByText('Sit');
  await screen.findByText('0 clicks');
  expect(await rowsOf('training_sessions')).toMatchObject([
    { dogId: dog.id, clicks: 4, cue: 'Sit', endedAt: expect.any(Number) },
  ]);
});

test('a long cue and a full disk are both reported, and lose nothing', async () => {
  await click(2);
  await screen.findByText('2 clicks');
  failNext(/SET clicks/);
  await click(1);
  await screen.findByText(/That click was not counted/);

  await typeCue('a'.repeat(41));
  await press('End session');
  await screen.findByText(/40 characters/);
  await typeCue('');
  failNext(/SET cue/);
  await press('End session');
  expect(await rowsOf('training_sessions')).toMatchObject([{ clicks: 2, endedAt: null }]);
  await press('End session');
  await screen.findByText('No cue');
});

test('past sessions come newest first, twenty at a time, and can be deleted', async () => {
  await act(async () => {
    for (let number = 1; number <= 21; number++) {
      jest.setSystemTime(Date.now() + 60_000);
      await endSession((await addClick(dog.id)).id, `Cue ${number}`);
    }
  });
  await screen.findByText('Cue 21');
  expect(screen.queryByText('Cue 1')).toBeNull();
  await press('Show older sessions');
  await screen.findByText('Cue 1');

  await fireEvent.press(screen.getAllByRole('button', { name: /^Delete the session/ })[0]);
  await press('Delete');
  const cues = (await rowsOf('training_sessions')).map(({ cue }) => cue);
  expect(cues).toHaveLength(20);
  expect(cues).not.toContain('Cue 21');
});
