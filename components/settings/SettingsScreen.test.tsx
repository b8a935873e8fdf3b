import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { DatabaseSync } from 'node:sqlite';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { openApp } from '@/dev/jest/app';
import { addDog, failNext, rowsOf } from '@/dev/jest/records';
import { sqlite } from '@/dev/node/expo-sqlite';
import { closeDatabase } from '@/lib/db';
import { cancelReminders } from '@/lib/device/reminders';
import { stopCalming } from '@/stores/player';
import { signOut } from '@/stores/session';
import { abandonWalk } from '@/stores/walk';

jest.mock('@/lib/device/reminders', () => ({
  ...jest.requireActual('@/lib/device/reminders'),
  cancelReminders: jest.fn(async () => {}),
}));
jest.mock('@/stores/player', () => ({ ...jest.requireActual('@/stores/player'), stopCalming: jest.fn() }));
jest.mock('@/stores/session', () => ({ ...jest.requireActual('@/stores/session'), signOut: jest.fn() }));
jest.mock('@/stores/walk', () => ({ ...jest.requireActual('@/stores/walk'), abandonWalk: jest.fn() }));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const onDisk = () => (sqlite.path = `${mkdtempSync(`${tmpdir()}/pawlance-`)}/records.db`);

async function askToDelete() {
  await addDog();
  await openApp('/settings');
  await press('Delete all data');
}

test('Delete all data stops what is running and leaves a fresh install', async () => {
  await AsyncStorage.setItem('pawlance-demo.session', 'of another build');
  await askToDelete();
  const stops = [abandonWalk, cancelReminders, stopCalming, signOut].map((stop) => stop.mockClear());
  await press('Delete everything');
  await screen.findByRole('button', { name: 'Get started' });
  for (const stop of stops) expect(stop).toHaveBeenCalled();
  expect(await rowsOf('dogs')).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual(['pawlance-demo.session']);
});

test('a deletion that fails says so, and keeps the records', async () => {
  await askToDelete();
  failNext(/DELETE FROM dogs/);
  await press('Delete everything');
  expect(await screen.findByText(/Your records were not deleted/)).toBeOnTheScreen();
  expect(await rowsOf('dogs')).toHaveLength(1);
});

test('a damaged database gets the recovery screen, and is left as it was', async () => {
  const damaged = 'Not a database. '.repeat(100);
  writeFileSync(onDisk(), damaged);
  await openApp('/');
  await press('Retry');
  expect(await screen.findByText('Your records did not open')).toBeOnTheScreen();
  expect(readFileSync(sqlite.path, 'utf8')).toBe(damaged);
});

test('a newer database asks for an update, and Retry opens it once it can be read', async () => {
  const file = new DatabaseSync(onDisk());
  await addDog();
  await closeDatabase();
  const { user_version } = file.prepare('PRAGMA user_version').get();
  file.exec('PRAGMA user_version = 99');
  await openApp('/settings');
  await screen.findByText('Pawlance needs an update');
  file.exec(`PRAGMA user_version = ${user_version}`);
  await press('Retry');
  expect(await screen.findByText('Export all data')).toBeOnTheScreen();
});
