/** @jest-environment ./dev/jest/time-zones.js */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { centre } from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { openApp } from '@/dev/jest/app';
import { addDog, rowsOf } from '@/dev/jest/records';
import { insertDeed } from '@/dev/node/deeds';
import { write } from '@/lib/db';
import { loadSettings } from '@/lib/settings/storage';
import { deleteWalk } from '@/lib/walks/records';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: () => [Intl.DateTimeFormat().resolvedOptions()],
}));

const ON = { reminderOn: true, reminderTime: '18:30' };
const AT = { hour: 18, minute: 30, channelId: 'walk-reminder' };
const DAILY = [{ type: 'daily', ...AT }];

const triggers = () => centre.scheduled.map(({ trigger }) => trigger);
const expectTriggers = (expected) => waitFor(() => expect(triggers()).toEqual(expected));
const toggle = () => screen.findByRole('switch', { name: /^Daily reminder/ });
const addWalk = () => write((sql) => insertDeed.walk(sql, dog.id, Date.now()));

/** Today is a Wednesday, which is weekday 4 to the phone. */
async function expectTodaySkipped() {
  const weekly = [1, 2, 3, 5, 6, 7].map((weekday) => ({ type: 'weekly', weekday, ...AT }));
  const wednesdays = Array.from({ length: 12 }, (_, week) => new Date(2027, 2, 17 + 7 * week, 18, 30));
  const once = (date) =>
    Platform.OS === 'ios'
      ? { type: 'calendar', year: 2027, month: date.getMonth() + 1, day: date.getDate(), ...AT }
      : { type: 'date', date, channelId: AT.channelId };
  await expectTriggers([...weekly, ...wednesdays.map(once)]);
}

const listeners = new Set();
const comeBack = () => act(() => [...listeners].forEach((listener) => listener('active')));

let dog;
beforeEach(async () => {
  setTimeZone('Europe/Dublin');
  jest.useFakeTimers({ now: new Date('2027-03-10T09:00') });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  Object.assign(centre, { granted: true, scheduled: [], channels: [], tapped: null });
  dog = await addDog();
});

test('the switch sets a daily reminder that shows over the open app too, and takes it away', async () => {
  await openApp('/settings', { reminderTime: '18:30' });
  await fireEvent.press(await toggle());
  await expectTriggers(DAILY);
  expect(centre.scheduled[0].content.title).toBe('Time for a walk');
  expect(centre.channels.includes(AT.channelId)).toBe(Platform.OS === 'android');
  expect(await centre.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  await fireEvent.press(await toggle());
  await expectTriggers([]);
});

test('a refused permission leaves the switch off, with a message', async () => {
  centre.granted = false;
  await openApp('/settings');
  await fireEvent.press(await toggle());
  await screen.findByText('Notifications are not allowed');
  expect(await toggle()).not.toBeChecked();
  expect(triggers()).toEqual([]);
});

test('a permission taken away later turns the reminder off', async () => {
  await openApp('/', ON);
  await expectTriggers(DAILY);
  centre.granted = false;
  await comeBack();
  await screen.findByText(/^The walk reminder is off/);
  await expectTriggers([]);
  expect((await loadSettings()).reminderOn).toBe(false);
});

test('a completed walk skips today only, and deleting it brings today back', async () => {
  await openApp('/', ON);
  await act(addWalk);
  await expectTodaySkipped();
  await act(async () => deleteWalk((await rowsOf('walks'))[0].id));
  await expectTriggers(DAILY);

  await act(addWalk);
  await expectTodaySkipped();
  jest.setSystemTime(new Date('2027-03-11T07:00'));
  await comeBack();
  await expectTriggers(DAILY);
});

test.each([
  ['flying west', () => setTimeZone('America/New_York')],
  ['setting the clock back', () => jest.setSystemTime(new Date('2027-03-10T17:00'))],
])('%s to before the reminder still skips a walked day', async (_, change) => {
  await addWalk();
  jest.setSystemTime(new Date('2027-03-10T19:00'));
  await openApp('/', ON);
  await expectTriggers(DAILY);
  change();
  await comeBack();
  await expectTodaySkipped();
});

test('a walk that falls on yesterday in the new zone no longer skips today', async () => {
  jest.setSystemTime(new Date('2027-03-10T07:00'));
  await addWalk();
  await openApp('/', ON);
  await expectTodaySkipped();
  setTimeZone('America/Los_Angeles');
  jest.setSystemTime(new Date('2027-03-10T13:00'));
  await comeBack();
  await expectTriggers(DAILY);
});

test.each(['/', '/log?section=health', '/settings'])('a tap opens Walks from %s', async (address) => {
  await openApp(address, ON);
  await expectTriggers(DAILY);
  await act(() => centre.onTap());
  expect(await screen.findByRole('button', { name: 'Start Walk' })).toBeOnTheScreen();
});

test('the tap that launched the app opens Walks, once', async () => {
  centre.tapped = {};
  await openApp('/', ON);
  expect(await screen.findByRole('button', { name: 'Start Walk' })).toBeOnTheScreen();
  expect(centre.tapped).toBeNull();
});
