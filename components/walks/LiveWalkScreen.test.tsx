import { act, fireEvent, screen } from '@testing-library/react-native';
import { gps, requestForegroundPermissionsAsync, startLocationUpdatesAsync } from 'expo-location';
import { openApp } from '@/dev/jest/app';
import { addDog, failNext, rowsOf } from '@/dev/jest/records';
import { strollFixes } from '@/dev/walks/stroll';
import { receiveFixes } from '@/lib/device/location';
import { openSystemSettings } from '@/lib/device/system-settings';
import { recordFixes, startWalk, useLiveWalk } from '@/stores/walk';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@/lib/device/system-settings', () => ({ openSystemSettings: jest.fn() }));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function go(metres, seconds, accuracyM = 5) {
  const fixes = strollFixes({ from: Date.now(), metres, seconds });
  jest.setSystemTime(fixes.at(-1).t);
  await act(() => gps.report(fixes.map((fix) => ({ ...fix, accuracyM }))));
}

async function setOff(settings) {
  await openApp('/log?section=walks', settings);
  await press('Start Walk');
  await screen.findByText('Finding GPS');
}

let dog;
beforeAll(() => receiveFixes(recordFixes));
beforeEach(async () => {
  useLiveWalk.setState(undefined, true);
  dog = await addDog();
});

test('a refused permission explains the need and opens the phone’s settings', async () => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openApp('/log?section=walks');
  await press('Start Walk');
  expect(await screen.findByText(/needs it during a walk/)).toBeOnTheScreen();
  await press(/settings/i);
  expect(openSystemSettings).toHaveBeenCalled();
});

test('the screen says when it cannot track in the background, and why rough fixes draw nothing', async () => {
  startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Unavailable'));
  await setOff({ distanceUnit: 'km' });
  expect(screen.getByText(/^Keep Pawlance on screen/)).toBeOnTheScreen();
  await go(30, 20, 1500);
  expect(await screen.findByText(/only good to 1500 m, and a route needs 30 m/)).toBeOnTheScreen();
  await press('Drop marker');
  expect(await screen.findByText(/^Your position is not known yet/)).toBeOnTheScreen();
});

test('a save that fails keeps the walk, which then ends in a summary in the owner’s units', async () => {
  await setOff({ distanceUnit: 'mi' });
  await go(805, 600);
  await press('Stop');
  failNext(/INSERT INTO diary_entries/);
  await press('Save without a mood');
  expect(await screen.findByText(/^That was not saved/)).toBeOnTheScreen();
  await press('Save without a mood');
  await screen.findByText('Walk complete');
  expect(screen.getByText('0.50 mi')).toBeOnTheScreen();
  expect(screen.getByText(/^20:0\d\/mi$/)).toBeOnTheScreen();
});

test.each([
  ['Delete dog', 'Delete', () => `/dog/${dog.id}`, 'Your dog'],
  ['Delete all data', 'Delete everything', () => '/settings', 'Get started'],
])('%s during a walk stops the tracking and erases the route', async (action, agreement, address, next) => {
  await startWalk(dog.id);
  await openApp(address());
  await press(action);
  await go(100, 60);
  expect(await rowsOf('walk_points')).toHaveLength(61);
  await press(agreement);
  await screen.findByText(next);
  expect([gps.task, useLiveWalk.getState()]).toEqual([null, null]);
  expect([await rowsOf('walks'), await rowsOf('walk_points')]).toEqual([[], []]);
});
