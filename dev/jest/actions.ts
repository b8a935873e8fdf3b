// What an owner can do to the records. Each acts on one row of a table, and changes something.
import { writeBackup } from '@/lib/backup/export';
import { importRecords } from '@/lib/backup/import';
import { parseBackup } from '@/lib/backup/parse';
import { deleteConversation, saveQuestion, saveReply } from '@/lib/chat/records';
import { deleteNote, saveNote } from '@/lib/diary/records';
import { BLANK_PROFILE } from '@/lib/dogs/profile';
import { deleteDog, saveDog } from '@/lib/dogs/records';
import { deleteHealthEntry, saveHealthEntry } from '@/lib/health/records';
import { generateInsight } from '@/lib/insights/generate';
import { deleteScan, saveScan } from '@/lib/scans/records';
import { defaultSettings } from '@/lib/settings/storage';
import { addClick, endSession } from '@/lib/training/records';
import { Recorder } from '@/lib/walks/recorder';
import { deleteWalk, saveMarker } from '@/lib/walks/records';
import { bodyScan } from './records';

const newId = () => crypto.randomUUID();
const ownedBy = (dog) => (row) => row.dogId === dog.id;
const water = (id, dogId, dice) => saveHealthEntry({ id, dogId, type: 'water', ml: 250, at: dice });
const ofNote = { on: 'diary_entries', only: ({ type }) => type === 'note' };
const unfinished = ({ endedAt }) => endedAt === null;
const onWalk = (status, work) => ({
  on: 'walks',
  only: (walk) => walk.status === status,
  run: async () => work(await Recorder.reopen()),
});

let strides = 0;
const nextFix = () => ({
  lat: 53 + ++strides / 10_000,
  lng: -6,
  accuracyM: 5,
  t: Date.now() + 8000 * strides,
});

export const ACTIONS = {
  addDog: { weight: 3, on: null, run: () => saveDog(newId(), { ...BLANK_PROFILE, name: 'Pip' }) },
  renameDog: { weight: 2, run: (dog, dice) => saveDog(dog.id, { ...dog, name: `Pip ${dice}` }) },
  deleteDog: { weight: 2, only: (_, { dogs }) => dogs.length > 2, run: ({ id }) => deleteDog(id) },
  scan: { weight: 10, xp: 10, run: ({ id }) => saveScan(bodyScan(id), { alreadySpent: false }) },
  deleteScan: { weight: 3, on: 'scans', run: ({ id }) => deleteScan(id) },
  note: { weight: 6, xp: 5, run: ({ id }) => saveNote(newId(), id, { text: 'Slept', mood: 'tired' }) },
  editNote: {
    weight: 3,
    ...ofNote,
    run: ({ id, dogId }, dice) => saveNote(id, dogId, { text: `${dice}`, mood: null }),
  },
  deleteNote: { weight: 2, ...ofNote, run: ({ id }) => deleteNote(id) },
  drink: { weight: 6, xp: 5, run: ({ id }, dice) => water(newId(), id, dice) },
  editDrink: { weight: 3, on: 'health_entries', run: ({ id, dogId }, dice) => water(id, dogId, dice) },
  deleteDrink: { weight: 2, on: 'health_entries', run: ({ id }) => deleteHealthEntry(id) },
  startWalk: {
    weight: 10,
    only: (_, { walks }) => !walks.some(unfinished),
    run: ({ id }) => Recorder.start(id),
  },
  move: { weight: 10, ...onWalk('active', (recorder) => recorder.add([nextFix(), nextFix(), nextFix()])) },
  pause: { weight: 10, ...onWalk('active', (recorder) => recorder.pause()) },
  resume: { weight: 5, ...onWalk('paused', (recorder) => recorder.resume()) },
  finishWalk: { weight: 10, xp: 20, ...onWalk('paused', (recorder) => recorder.finish('happy')) },
  mark: {
    weight: 3,
    on: 'walks',
    only: unfinished,
    run: ({ id }) =>
      saveMarker({ id: newId(), walkId: id, lat: 53, lng: -6, label: 'Pond', createdAt: Date.now() }),
  },
  deleteWalk: { weight: 2, on: 'walks', run: ({ id }) => deleteWalk(id) },
  click: { weight: 3, run: ({ id }) => addClick(id) },
  endClicks: { weight: 3, on: 'training_sessions', only: unfinished, run: ({ id }) => endSession(id, 'Sit') },
  ask: {
    weight: 3,
    run: ({ id }) => saveQuestion({ dogId: id, conversationId: newId(), content: 'Why?', emergency: null }),
  },
  answer: {
    weight: 3,
    on: 'chat_messages',
    only: ({ role, emergency }) => role === 'user' && !emergency,
    run: (question) => saveReply(question, { urgent: true, reply: 'Call a vet.', model: 'small' }),
  },
  deleteChat: { weight: 2, on: 'chat_messages', run: deleteConversation },
  insight: {
    weight: 3,
    only: (dog, { insights, diary_entries }) =>
      !insights.some(ownedBy(dog)) && diary_entries.filter(ownedBy(dog)).length >= 3,
    run: ({ id }) => generateInsight(id),
  },
  importEdits: {
    weight: 2,
    async run(_, dice) {
      let text = '';
      await writeBackup(defaultSettings(), (piece) => (text += piece));
      const { records } = parseBackup(text);
      const dogs = records.dogs.map((dog) => ({ ...dog, breed: `${dice}`, updatedAt: dog.updatedAt + 1 }));
      await importRecords({ ...records, dogs });
    },
  },
};
