import { doDeed, doDeeds } from '@/dev/jest/deeds';
import { addDog, bodyScan, rowsOf } from '@/dev/jest/records';
import { saveScan } from '../scans/records';
import { dayName } from './day-name';
import { noteSchema } from './note';
import { deleteNote, diaryPage, latestMood, PAGE_SIZE, saveNote } from './records';

const save = (scan) => saveScan(scan, { alreadySpent: true });

async function everyPage(dogId, type) {
  const pages = [await diaryPage(dogId, type)];
  while (pages.at(-1).length === PAGE_SIZE) pages.push(await diaryPage(dogId, type, pages.at(-1).at(-1)));
  return pages.flat();
}

test('pages hold each of a dog’s entries once, newest first, even where many share a moment', async () => {
  const { id } = await addDog();
  for (const deed of ['note', 'scan', 'walk']) await doDeeds(35, deed, id, (index) => index % 3);
  await doDeed('note', (await addDog('Juno')).id);

  const entries = await everyPage(id, null);
  const moments = entries.map(({ createdAt }) => createdAt);
  expect([entries.length, new Set(entries.map((entry) => entry.id)).size]).toEqual([105, 105]);
  expect(moments).toEqual(moments.toSorted((a, b) => b - a));
  for (const type of ['note', 'scan', 'walk'])
    expect(await everyPage(id, type)).toEqual(entries.filter((entry) => entry.type === type));
});

test('a row carries its scan’s flags and source, or its walk’s figures', async () => {
  const { id } = await addDog();
  const flags = { giveSpace: true, seeVet: { concern: 'collapse', when: 'now' } };
  await save(bodyScan(id, 'anxious', { source: 'demo', cues: { flags }, createdAt: 3 }));
  await save(bodyScan(id, 'alert', { kind: 'bark', cues: null, createdAt: 2 }));
  await doDeed('walk', id, 1);
  expect(await diaryPage(id, null)).toMatchObject([
    { scan: { kind: 'body', source: 'demo', flags }, walk: null },
    { scan: { kind: 'bark', flags: undefined } },
    { scan: null, walk: { distanceM: 2000, movingS: 1800 } },
  ]);
});

test('the latest mood comes from any source, but never from an unclear scan or a note without one', async () => {
  const { id } = await addDog();
  expect(await latestMood(id)).toBeNull();
  await doDeed('scan', id, 1);
  await doDeed('walk', id, 2);
  await doDeed('note', id, 3);
  await save(bodyScan(id, 'alert', { confidence: 0.2, createdAt: 4 }));
  expect(await latestMood(id)).toMatchObject({ type: 'walk', mood: 'tired' });
});

test('a note earns XP once, keeps its place when edited, and keeps the XP when deleted', async () => {
  const { id } = await addDog();
  await doDeed('note', id, 1);
  const [note] = await rowsOf('diary_entries');
  const text = `'); DELETE FROM dogs; -- {{name}}\n🐕`;
  await saveNote(note.id, id, { text: ` ${text} `, mood: 'curious' });
  const [edited] = await rowsOf('diary_entries');
  expect(edited).toMatchObject({ text, mood: 'curious', createdAt: 1 });
  expect(edited.updatedAt).toBeGreaterThan(1);
  await deleteNote(note.id);
  expect([await rowsOf('diary_entries'), await rowsOf('dogs')]).toMatchObject([[], [{ xp: 5 }]]);
});

test('a scan’s entry cannot be edited or deleted as a note', async () => {
  const { id } = await addDog();
  await doDeed('scan', id);
  const before = await rowsOf('diary_entries');
  await saveNote(before[0].id, id, { text: 'Changed', mood: 'anxious' });
  await deleteNote(before[0].id);
  expect(await rowsOf('diary_entries')).toEqual(before);
});

test('a note holds 1 to 2,000 characters', () => {
  const problem = (text) => noteSchema.safeParse({ text, mood: null }).error?.issues[0].message;
  expect(problem(' \n ')).toBe('Write a few words first.');
  expect(problem('🐕'.repeat(2000))).toBeUndefined();
  expect(problem('a'.repeat(2001))).toBe('Use 2,000 characters or fewer. This has 2,001.');
});

test('a date shows its year only when that is not this one', () => {
  expect(dayName(Date.parse('2027-01-01T09:00'), '2027-01-07')).toBe('1 Jan');
  expect(dayName(Date.parse('2026-12-31T09:00'), '2027-01-07')).toBe('31 Dec 2026');
});
