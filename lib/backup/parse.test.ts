import { demoMonth } from '@/dev/demo/month';
import { parseBackup } from './parse';

const good = JSON.stringify(demoMonth(Date.now()));

function refusalOf(text) {
  try {
    parseBackup(text);
  } catch ({ kind, place }) {
    return { kind, place };
  }
}

test.each([
  ['an empty file', '', 'file_foreign'],
  ['a spreadsheet', 'name,breed\nPip,Collie', 'file_foreign'],
  ['other JSON', '{"version":1,"dogs":[]}', 'file_foreign'],
  ['bare JSON', 'null', 'file_foreign'],
  ['half a file', good.slice(0, good.length / 2), 'file_incomplete'],
  ['a newer file of any shape', '{"format":"pawlance-export","version":2}', 'file_newer'],
  ['a file that lacks a table', good.replace('"walk_points":[],', ''), 'file_damaged'],
  ['a file with an unknown table', good.replace('"dogs":', '"usage_counters":[],"dogs":'), 'file_damaged'],
])('%s is refused with its cause', (_, text, kind) => {
  expect(refusalOf(text).kind).toBe(kind);
});

test.each([
  ['dogs', 'photoUri', 'https://photos.invalid/pip.jpg'],
  ['dogs', 'photoUri', 'data:image/jpeg;base64,AA"),url("https://photos.invalid/pip.jpg'],
  ['dogs', 'id', 'new'],
  ['dogs', 'name', ' '],
  ['dogs', 'birthDate', '2025-02-30'],
  ['dogs', 'xp', -1],
  ['scans', 'cues', null],
  ['scans', 'result', 'hungry'],
  ['scans', 'situation', 'constructor'],
  ['scans', 'createdAt', 9e15],
  ['scans', 'id', '../settings'],
  ['walks', 'routePolyline', '~~~~~~?~~~~~~?'],
  ['walks', 'endedAt', 8.64e15],
  ['markers', 'walkId', 'gone'],
  ['markers', 'lat', 91],
  ['diary_entries', 'refId', 'gone'],
  ['diary_entries', 'mood', 'furious'],
  ['health_entries', 'grams', '130'],
  ['health_entries', 'dogId', 'gone'],
  ['insights', 'suggestions', 'Walk more'],
  ['chat_messages', 'role', 'system'],
  ['training_sessions', 'startedAt', 9e15],
])('%s with %s of %j is refused, and the place is named', (table, column, value) => {
  const file = JSON.parse(good);
  file.records[table][0][column] = value;
  expect(refusalOf(JSON.stringify(file))).toEqual({
    kind: 'file_damaged',
    place: `records.${table}[0].${column}`,
  });
});

test('a repeated id, or an entry for another dog’s walk, is refused', () => {
  const [repeated, crossed] = [JSON.parse(good), JSON.parse(good)];
  repeated.records.scans[1].id = repeated.records.scans[0].id;
  crossed.records.diary_entries[0].dogId = crossed.records.dogs[1].id;
  expect(refusalOf(JSON.stringify(repeated)).place).toBe('records.scans[1].id');
  expect(refusalOf(JSON.stringify(crossed)).place).toBe('records.diary_entries[0].refId');
});

test('a key that no schema knows is dropped, so it never reaches SQL', () => {
  const file = JSON.parse(good);
  for (const row of Object.values(file.records).flat()) row['id) --'] = 1;
  expect(parseBackup(JSON.stringify(file))).toEqual(parseBackup(good));
});
