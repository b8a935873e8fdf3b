import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { tasks } from 'expo-task-manager';
import { addDog, failNext, rowsOf } from '@/dev/jest/records';
import { stroller, strollFixes } from '@/dev/walks/stroll';
import '../index';
import { abandonWalk, finishWalk, pauseWalk, restoreWalk, resumeWalk, startWalk, useLiveWalk } from './walk';

// The entry file runs, and no screen is ever mounted.
jest.mock('expo-router/entry', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));

const { gps } = Location;
const live = () => useLiveWalk.getState();
const wait = (seconds) => jest.setSystemTime(Date.now() + 1000 * seconds);
/** The store then knows only what the database and the phone can tell it. */
const restartApp = () => useLiveWalk.setState(undefined, true);

let dog, advance;
beforeEach(async () => {
  jest.useFakeTimers();
  Object.assign(gps, { task: null, watcher: null });
  restartApp();
  dog = await addDog();
  advance = stroller();
});
afterEach(() => jest.useRealTimers());

async function go(metres, seconds) {
  const fixes = strollFixes({ from: Date.now(), metres, seconds }, advance);
  wait(seconds);
  await gps.report(fixes);
}

test('the background task stores points as they arrive, under the indicator', async () => {
  await startWalk(dog.id);
  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    showsBackgroundLocationIndicator: true,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Walk in progress' },
  });
  await go(100, 60);
  expect(await rowsOf('walk_points')).toHaveLength(61);
  expect(live()).toMatchObject({ reach: 'background', distanceM: expect.closeTo(100, 0) });
  await pauseWalk();
  expect(gps.task).toBeNull();
});

test('an error, an unknown position or a fix dated next year does not stop the recording', async () => {
  await startWalk(dog.id);
  await tasks.get(gps.task)({ data: null, error: { code: 0, message: 'Location unknown' } });
  await gps.report([{ lat: 0, lng: 0, accuracyM: -1, t: Date.now() }]);
  expect(await rowsOf('walk_points')).toEqual([]);
  await gps.report([{ ...advance(0), accuracyM: 5, t: Date.now() + 365 * 86_400_000 }]);
  await go(100, 60);
  expect(live().distanceM).toBeCloseTo(100, 0);
});

test.each([
  ['the phone refuses', () => Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('No'))],
  ['Expo Go lacks', () => isRunningInExpoGo.mockReturnValueOnce(true)],
])('when %s the background task, the walk is tracked in the foreground', async (_, arrange) => {
  arrange();
  await startWalk(dog.id);
  await go(100, 60);
  expect(live()).toMatchObject({ reach: 'foreground', distanceM: expect.closeTo(100, 0) });
  await pauseWalk();
  expect(gps.watcher).toBeNull();
});

test.each([
  ['location_off', Location.hasServicesEnabledAsync, false],
  ['location_refused', Location.requestForegroundPermissionsAsync, { granted: false }],
])('%s starts nothing', async (kind, question, answer) => {
  question.mockResolvedValueOnce(answer);
  await expect(startWalk(dog.id)).rejects.toMatchObject({ kind });
  expect([await rowsOf('walks'), gps.task]).toEqual([[], null]);
});

test('starting twice carries on with the first walk', async () => {
  await Promise.all([startWalk(dog.id), startWalk((await addDog('Juno')).id)]);
  expect(await rowsOf('walks')).toMatchObject([{ dogId: dog.id }]);
});

test('points that could not be written are reported, and go with the next ones', async () => {
  await startWalk(dog.id);
  failNext(/INSERT INTO walk_points/);
  await go(50, 30);
  expect(live().saveFailed).toBe(true);
  await go(50, 30);
  expect(live().saveFailed).toBe(false);
  expect(await rowsOf('walk_points')).toHaveLength(61);
});

describe('after a restart', () => {
  beforeEach(async () => {
    await startWalk(dog.id);
    await go(200, 120);
    restartApp();
  });

  test('fixes that keep coming join the same line', async () => {
    await go(100, 30);
    expect(live()).toMatchObject({ interrupted: false, distanceM: expect.closeTo(300, -1) });
    expect(live().route).toHaveLength(1);
  });

  test('a walk that went quiet can finish at its last point', async () => {
    const endedAt = Date.now();
    wait(7200);
    await restoreWalk();
    expect([live().interrupted, gps.task]).toEqual([true, null]);
    await finishWalk('tired');
    expect(await rowsOf('walks')).toMatchObject([{ endedAt, durationS: 120, movingS: 120 }]);
    expect(live()).toBeNull();
  });

  test('or resume, leaving out the time and the ground between', async () => {
    wait(600);
    advance(300);
    await restoreWalk();
    await resumeWalk();
    await go(100, 60);
    await pauseWalk();
    expect(live()).toMatchObject({ walk: { movingS: 180 }, distanceM: expect.closeTo(300, -1) });
  });
});

test('a task left running with no walk is stopped by its next fix', async () => {
  [gps.task] = tasks.keys();
  await go(10, 10);
  expect([await rowsOf('walk_points'), gps.task]).toEqual([[], null]);
});

test('deleting another dog leaves the walk going', async () => {
  await startWalk(dog.id);
  await abandonWalk((await addDog('Juno')).id);
  await go(100, 60);
  expect(live().distanceM).toBeCloseTo(100, 0);
});
