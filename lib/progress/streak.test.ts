/** @jest-environment ./dev/jest/time-zones.js */
import { subDays } from 'date-fns/subDays';
import { doDeed, doDeeds } from '@/dev/jest/deeds';
import { addDog } from '@/dev/jest/records';
import { followToday, useToday } from '@/stores/today';
import { dayOf } from '../days';
import { write } from '../db';
import { dayName } from '../diary/day-name';
import { currentStreak } from './records';

const HOUR = 3_600_000;
const setNow = (moment) => jest.setSystemTime(moment);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  ['Europe/London', '2027-03-28', 23],
  ['Europe/London', '2027-10-31', 25],
  ['America/New_York', '2027-03-14', 23],
  ['America/New_York', '2027-11-07', 25],
  ['Australia/Sydney', '2027-10-03', 23],
  ['Australia/Sydney', '2027-04-04', 25],
])('in %s, where %s has %d hours', (zone, changeDay, hours) => {
  /** The date this many days after the change, worked out with no time zone. */
  const day = (offset) => new Date(Date.parse(changeDay) + offset * 24 * HOUR).toISOString().slice(0, 10);
  const local = (offset, time) => Date.parse(`${day(offset)}T${time}`);

  async function streakOf(walks, now) {
    const { id } = await addDog();
    for (const walk of walks) await doDeed('walk', id, local(...walk));
    setNow(local(...now));
    return (await currentStreak(id)).days;
  }

  beforeEach(() => {
    setTimeZone(zone);
    expect(local(1, '00:00') - local(0, '00:00')).toBe(hours * HOUR);
  });

  test.each(['00:05', '01:30', '02:30', '23:55'])('a walk each day at %s is one streak', async (time) => {
    const walks = [-2, -1, 0, 1, 2].map((offset) => [offset, time]);
    expect(await streakOf(walks, [2, time])).toBe(5);
    expect(await streakOf(walks, [3, '23:59'])).toBe(5);
    expect(await streakOf(walks, [4, '00:00'])).toBe(0);
  });

  test('both ends of that day are one day', async () => {
    expect(
      await streakOf(
        [
          [0, '00:00'],
          [0, '23:59'],
        ],
        [1, '00:00'],
      ),
    ).toBe(1);
  });

  test('missing that day breaks a streak, but only once it has ended', async () => {
    expect(await streakOf([[-1, '00:00']], [0, '23:59'])).toBe(1);
    expect(await streakOf([[-1, '23:59']], [1, '00:00'])).toBe(0);
    expect(
      await streakOf(
        [
          [-1, '23:59'],
          [1, '00:00'],
        ],
        [1, '00:01'],
      ),
    ).toBe(1);
  });

  test('the diary’s headings follow the calendar', () => {
    expect([dayOf(local(0, '00:00')), dayOf(local(0, '23:59'))]).toEqual([day(0), day(0)]);
    expect(dayName(local(0, '23:59'), day(0))).toBe('Today');
    expect(dayName(local(0, '00:00'), day(1))).toBe('Yesterday');
    expect(dayName(local(-1, '23:59'), day(1), 'MM-dd')).toBe(day(-1).slice(5));
  });

  test('today turns at local midnight', () => {
    setNow(local(0, '00:00'));
    const stop = followToday();
    jest.advanceTimersByTime(hours * HOUR - 1);
    expect(useToday.getState()).toBe(day(0));
    jest.advanceTimersByTime(1);
    expect(useToday.getState()).toBe(day(1));
    stop();
  });
});

test('a long streak with several walks a day is counted to its start, for that dog alone', async () => {
  const [pip, juno] = [await addDog(), await addDog('Juno')];
  await doDeeds(300, 'walk', pip.id, (index) => subDays(Date.now(), Math.floor(index / 3)));
  await doDeed('walk', pip.id, subDays(Date.now(), 101));
  await doDeed('walk', juno.id, subDays(Date.now(), 100));
  expect(await currentStreak(pip.id)).toEqual({ days: 100, walkedToday: true });
  expect(await currentStreak(juno.id)).toEqual({ days: 0, walkedToday: false });
});

test('a walk dated tomorrow, as after a flight west, does not cut the streak short', async () => {
  const { id } = await addDog();
  await doDeeds(41, 'walk', id, (index) => subDays(Date.now(), index - 1));
  expect((await currentStreak(id)).days).toBe(40);
});

test('a walk under way does not count', async () => {
  const { id } = await addDog();
  await doDeed('walk', id);
  await write((sql) => sql.run(`UPDATE walks SET status = 'paused', endedAt = NULL`));
  expect((await currentStreak(id)).days).toBe(0);
});
