import { addDog, failNext, rowsOf } from '@/dev/jest/records';
import { strollFixes } from '@/dev/walks/stroll';
import { currentStreak } from '../progress/records';
import { Recorder } from './recorder';
import { deleteWalk, getWalk, saveMarker } from './records';

const START = Date.now() - 900_000;
const after = (seconds) => START + 1000 * seconds;
const kilometre = strollFixes({ from: START, metres: 1000, seconds: 600 });

let dog, recorder;
beforeEach(async () => {
  dog = await addDog();
  recorder = await Recorder.start(dog.id, START);
});

async function walkAndStop() {
  await recorder.add(kilometre);
  await recorder.pause(after(600));
}

test('the database allows one unfinished walk, whichever dog it is for', async () => {
  const other = await addDog('Juno');
  await expect(Recorder.start(other.id)).rejects.toMatchObject({ kind: 'storage' });
  await recorder.pause();
  await expect(Recorder.start(dog.id)).rejects.toMatchObject({ kind: 'storage' });
  await recorder.finish(null);
  await Recorder.start(other.id);
  expect(await rowsOf('walks')).toMatchObject([{ status: 'completed' }, { status: 'active' }]);
});

test('finishing writes the diary entry and 20 XP once, and starts the streak', async () => {
  await walkAndStop();
  await Promise.all([recorder.finish('happy'), recorder.finish('tired')]);
  const { walk } = await getWalk(recorder.walk.id);
  expect(walk).toMatchObject({
    mood: 'happy',
    endedAt: after(600),
    distanceM: expect.closeTo(1000, -1),
    paceSecPerKm: expect.closeTo(600, -1),
  });
  expect(await rowsOf('diary_entries')).toMatchObject([
    { type: 'walk', refId: walk.id, mood: 'happy', createdAt: after(600) },
  ]);
  expect(await rowsOf('dogs')).toMatchObject([{ xp: 20 }]);
  expect(await currentStreak(dog.id)).toMatchObject({ days: 1 });
});

test('a finish that fails writes nothing, and can be tried again', async () => {
  await walkAndStop();
  failNext(/UPDATE dogs/);
  await expect(recorder.finish('happy')).rejects.toMatchObject({ kind: 'storage' });
  expect(await rowsOf('diary_entries')).toEqual([]);
  expect(await rowsOf('walk_points')).toHaveLength(kilometre.length);
  await recorder.finish('happy');
  expect(await rowsOf('dogs')).toMatchObject([{ xp: 20 }]);
});

test('a pause counts towards the duration, but not the moving time or the distance', async () => {
  await recorder.add(kilometre.slice(0, 181));
  await recorder.pause(after(180));
  await recorder.add(kilometre.slice(181, 400));
  await recorder.resume(after(420));
  // The phone first hands over the last position that it has cached.
  await recorder.add([kilometre[400], ...kilometre.slice(420)]);
  await recorder.pause(after(600));
  await recorder.finish(null);
  const { walk, route } = await getWalk(recorder.walk.id);
  expect(walk).toMatchObject({ durationS: 600, movingS: 360, distanceM: recorder.odometer.distanceM });
  expect(walk.distanceM).toBeCloseTo(600, -1);
  expect(route).toHaveLength(2);
});

test('a batch is put in order, and its repeats and rough fixes are not stored', async () => {
  const rough = { ...kilometre[5], t: after(5.5), accuracyM: 80 };
  await recorder.add([...kilometre.toReversed(), ...kilometre, rough]);
  expect(await rowsOf('walk_points')).toMatchObject(kilometre);
});

test('a reopened walk is exactly where it was', async () => {
  await recorder.add(kilometre.slice(0, 100));
  await recorder.pause(after(100));
  await recorder.resume(after(200));
  await recorder.add(kilometre.slice(200, 301));
  const { distanceM, route } = recorder.odometer;
  expect(await Recorder.reopen()).toMatchObject({
    walk: recorder.walk,
    lastSeenAt: after(300),
    odometer: { distanceM, route },
  });
});

test('deleting a walk takes its markers and diary entry, and leaves the XP', async () => {
  const walkId = recorder.walk.id;
  await saveMarker({ id: 'oak', walkId, lat: 53, lng: -6, label: 'Oak', createdAt: after(10) });
  await walkAndStop();
  await recorder.finish('happy');
  expect((await getWalk(walkId)).markers).toMatchObject([{ label: 'Oak' }]);
  await deleteWalk(walkId);
  for (const table of ['walks', 'walk_points', 'markers', 'diary_entries'])
    expect(await rowsOf(table)).toEqual([]);
  expect(await rowsOf('dogs')).toMatchObject([{ xp: 20 }]);
});
