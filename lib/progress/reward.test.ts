import { subDays } from 'date-fns/subDays';
import { doDeed, doDeeds } from '@/dev/jest/deeds';
import { addDog, bodyScan, failNext, rowsOf } from '@/dev/jest/records';
import { write } from '../db';
import { deleteDog } from '../dogs/records';
import { saveScan } from '../scans/records';
import { listBadges, newestBadge } from './records';
import { followWins } from './wins';
import { levelOf } from './xp';

const badge = async (wanted) => (await listBadges()).find(({ id }) => id === wanted);
const UNLOCKED = { unlockedAt: expect.any(Number) };

test.each([
  [0, 1, 50],
  [49, 1, 50],
  [50, 2, 200],
  [199, 2, 200],
  [200, 3, 450],
  [800, 5, 1250],
])('%d XP is level %d, with the next at %d', (xp, level, nextAt) => {
  expect(levelOf(xp)).toMatchObject({ level, nextAt });
});

test.each(Object.entries({ scan: 10, walk: 20, health: 5, note: 5 }))(
  'a %s earns its own dog %d XP',
  async (deed, xp) => {
    await doDeed(deed, (await addDog()).id);
    await addDog('Juno');
    expect(await rowsOf('dogs')).toMatchObject([{ xp }, { xp: 0 }]);
  },
);

test.each([
  ['first_scan', 'scan', 1],
  ['scans_10', 'scan', 10],
  ['scans_50', 'scan', 50],
  ['first_walk', 'walk', 1],
  ['walks_20', 'walk', 20],
  ['first_health', 'health', 1],
  ['health_30', 'health', 30],
  ['notes_5', 'note', 5],
])('%s unlocks at %s number %d, over all dogs', async (id, deed, goal) => {
  await doDeeds(goal - 1, deed, (await addDog()).id);
  expect(await badge(id)).toEqual({ id, goal, progress: goal - 1, unlockedAt: null });
  await doDeed(deed, (await addDog('Juno')).id);
  expect(await badge(id)).toMatchObject(UNLOCKED);
  expect(await newestBadge()).toBe(id);
});

test.each([7, 30])('a %d-day streak needs one dog on every day', async (days) => {
  const [pip, juno] = [await addDog(), await addDog('Juno')];
  await doDeeds(days - 1, 'walk', pip.id, (index) => subDays(Date.now(), index + 1));
  await doDeed('walk', juno.id);
  expect(await badge(`streak_${days}`)).toMatchObject({ progress: days - 1, unlockedAt: null });
  await doDeed('walk', pip.id);
  expect(await badge(`streak_${days}`)).toMatchObject(UNLOCKED);
});

test('only a bark unlocks the bark badge, and any deed can reach level 5', async () => {
  const { id } = await addDog();
  await doDeeds(79, 'scan', id);
  expect([await badge('first_bark'), await badge('level_5')]).toMatchObject([
    { progress: 0 },
    { progress: 4 },
  ]);
  await saveScan(bodyScan(id, 'alert', { kind: 'bark' }), { alreadySpent: true });
  expect([await badge('first_bark'), await badge('level_5')]).toMatchObject([UNLOCKED, UNLOCKED]);
});

test('a badge keeps its first date, and outlives the dog that earned it', async () => {
  const { id } = await addDog();
  expect(await newestBadge()).toBeNull();
  await doDeed('scan', id);
  await write((sql) => sql.run('UPDATE achievements SET unlockedAt = 1'));
  await doDeed('scan', id);
  await deleteDog(id);
  expect(await badge('first_scan')).toMatchObject({ unlockedAt: 1, progress: 1 });
});

describe('wins', () => {
  let wins, stop;
  const reported = async () => {
    await new Promise((resolve) => setTimeout(resolve));
    return wins.splice(0).map((win) => win.badge ?? `${win.name} ${win.level}`);
  };
  beforeEach(() => {
    wins = [];
    stop = followWins((win) => wins.push(win));
  });
  afterEach(() => stop());

  test('each badge and level is reported once', async () => {
    await doDeeds(4, 'walk', (await addDog()).id);
    expect(await reported()).toEqual(['first_walk', 'Pip 2']);
  });

  test('a save that rolled back reports nothing, and its retry reports once', async () => {
    const { id } = await addDog();
    await write((sql) => sql.run('UPDATE dogs SET xp = 40'));
    const failToScan = () => (failNext(/COMMIT/), expect(doDeed('scan', id)).rejects.toThrow());
    await failToScan();
    await doDeed('note', id);
    expect(await reported()).toEqual([]);
    await failToScan();
    await doDeed('scan', id);
    expect(await reported()).toEqual(['Pip 2', 'first_scan']);
  });
});
