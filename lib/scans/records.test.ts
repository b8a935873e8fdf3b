import { addDog, bodyScan, failNext, rowsOf } from '@/dev/jest/records';
import { usedToday } from '../usage/records';
import { deleteScan, getScan, saveScan } from './records';

const UNSPENT = { alreadySpent: false };
const totals = async () => ({
  scans: (await rowsOf('scans')).length,
  entries: (await rowsOf('diary_entries')).length,
  xp: (await rowsOf('dogs'))[0].xp,
  used: await usedToday('scans'),
});

test('saving twice at once writes everything once', async () => {
  const scan = bodyScan((await addDog()).id);
  expect(await Promise.all([saveScan(scan, UNSPENT), saveScan(scan, UNSPENT)])).toEqual([true, false]);
  expect(await totals()).toEqual({ scans: 1, entries: 1, xp: 10, used: 1 });
  expect(await getScan(scan.id)).toEqual(scan);
});

test.each([/INTO diary_entries/, /SET xp/, /COMMIT/])(
  'a failure at %s leaves nothing, and a retry works',
  async (step) => {
    const scan = bodyScan((await addDog()).id);
    failNext(step);
    await expect(saveScan(scan, UNSPENT)).rejects.toMatchObject({ kind: 'storage' });
    expect(await totals()).toEqual({ scans: 0, entries: 0, xp: 0, used: 0 });
    expect(await saveScan(scan, UNSPENT)).toBe(true);
  },
);

test('deleting takes the diary entry, and refunds nothing', async () => {
  const scan = bodyScan((await addDog()).id);
  await saveScan(scan, UNSPENT);
  await deleteScan(scan.id);
  expect(await totals()).toEqual({ scans: 0, entries: 0, xp: 10, used: 1 });
});

test.each([
  ['playful', 0.4, 'happy'],
  ['hungry', 0.5, null],
  ['attention', 0.5, null],
  ['anxious', 0.39, null],
])('%s at %d gives the diary mood %s', async (result, confidence, mood) => {
  await saveScan(bodyScan((await addDog()).id, 'happy', { result, confidence }), UNSPENT);
  expect(await rowsOf('diary_entries')).toMatchObject([{ mood }]);
});
