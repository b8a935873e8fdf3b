/** @jest-environment ./dev/jest/time-zones.js */
import { addDog } from '@/dev/jest/records';
import { insertDeed } from '@/dev/node/deeds';
import { write } from '../db';
import { Recorder } from './recorder';
import { listWalks, walkedToday, WALKS_PER_PAGE, weekOfWalks } from './records';

const at = (time) => new Date(time).getTime();
const addWalk = (dog, endedAt) => write((sql) => insertDeed.walk(sql, dog.id, at(endedAt)));

// The clocks go back on Sunday 31 October, which has 25 hours.
beforeAll(() => setTimeZone('Europe/Dublin'));

test('a week is one dog’s walks from Monday to Sunday', async () => {
  const [pip, juno] = [await addDog(), await addDog('Juno')];
  for (const time of ['10-24T23:59', '10-25T00:00', '10-25T18:00', '10-31T23:59', '11-01T00:00'])
    await addWalk(pip, `2027-${time}`);
  await addWalk(juno, '2027-10-27T09:00');
  const week = await weekOfWalks(pip.id, at('2027-10-28T12:00'));
  expect(week).toMatchObject({ walks: 3, distanceM: 6000, movingS: 5400 });
  expect(week.days.map(({ walks }) => walks)).toEqual([2, 0, 0, 0, 0, 0, 1]);
});

test('a day is walked once a walk has been completed in it', async () => {
  const dog = await addDog();
  await addWalk(dog, '2027-10-31T23:30');
  await Recorder.start(dog.id, at('2027-11-01T08:00'));
  expect(await walkedToday(at('2027-10-31T00:00'))).toBe(true);
  expect(await walkedToday(at('2027-11-01T09:00'))).toBe(false);
});

test('history comes a page at a time, newest first, without the unfinished walk', async () => {
  const dog = await addDog();
  const times = Array.from({ length: WALKS_PER_PAGE + 2 }, (_, index) => at('2027-10-31T09:00') - index);
  for (const time of times) await addWalk(dog, time);
  await Recorder.start(dog.id);
  const pages = [await listWalks(dog.id)];
  pages.push(await listWalks(dog.id, pages[0].at(-1)));
  expect(pages[1]).toHaveLength(2);
  expect(pages.flat().map(({ endedAt }) => endedAt)).toEqual(times);
});
