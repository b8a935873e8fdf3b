import * as fc from 'fast-check';
import { weightIn } from './amounts';
import { detailsOf, draftSchema, fieldsOf } from './form';

const NOW = new Date(2027, 2, 11, 12, 0, 30).getTime();
beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));

/** The columns, or each field's error. */
function submit(type, typed, unit = 'kg', edited = undefined) {
  const draft = { ...fieldsOf(edited ?? {}, unit), ...detailsOf(edited), ...typed };
  const { data, error } = draftSchema(type, unit, edited).safeParse(draft);
  return data ?? Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message]));
}

test.each([
  [[' 500 ml', '500ML', '500.', '500,0', '0,5 l', '50 cl', '５００', '٥٠٠'], 500],
  [['1,500', '1.500', '1 500', '1\u202f500 ml', '1.5 litres', '1,500 l'], 1500],
  [['1'], 1],
  [['5,000'], 5000],
  [['0', '-5', '5001', '6,000', '6 l'], 'Enter between 1 and 5,000 ml.'],
  [['1,5', '250.25'], 'Enter a whole number.'],
  [['', '12abc', '1e3', '0x10', '1,2,3', '2 50', '500 g'], 'Enter a number of millilitres, such as 250.'],
])('water typed as %j gives %s', (spellings, ml) => {
  for (const typed of spellings) expect([typed, submit('water', { ml: typed }).ml]).toEqual([typed, ml]);
});

test.each([
  [['12,5', '12.5 kg', '12,500', '12,500 g', '12.5 Kilos'], 'kg', 12.5],
  [['.5'], 'kg', 0.5],
  [['10 lbs'], 'kg', 4.535924],
  [['120 kg'], 'lb', 120],
  [['0.49', '120.01'], 'kg', 'Enter between 0.5 and 120 kg.'],
  [['1.1', '264.56'], 'lb', 'Enter between 1.11 and 264.55 lb.'],
  [['12abc', '12 ml'], 'kg', 'Enter a number of kilograms, such as 12.5.'],
])('weight typed as %j in %s gives %s', (spellings, unit, kg) => {
  for (const typed of spellings)
    expect([typed, submit('weight', { kg: typed }, unit).kg]).toEqual([typed, kg]);
});

test('pounds come back as typed', async () => {
  const pounds = fc.integer({ min: 111, max: 26455 }).map((hundredths) => hundredths / 100);
  await fc.assert(
    fc.property(pounds, (lb) => weightIn('lb', submit('weight', { kg: String(lb) }, 'lb').kg) === lb),
    { examples: [[1.11], [264.55]] },
  );
});

test('editing a note in pounds moves neither the weight nor the moment', () => {
  const edited = { type: 'weight', kg: 12.5, at: NOW - 12_345 };
  expect(submit('weight', { note: ' At the vet ' }, 'lb', edited)).toMatchObject({
    ...edited,
    note: 'At the vet',
  });
});

test('a meal needs its food, and its grams only if given', () => {
  expect(submit('meal', { food: 'Kibble' })).toMatchObject({ food: 'Kibble', grams: null, at: NOW });
  expect(submit('meal', { food: ' ', grams: '3,001', note: 'x'.repeat(501) })).toEqual({
    food: 'Enter the food.',
    grams: 'Enter between 1 and 3,000 g.',
    note: 'Use 500 characters or fewer.',
  });
});

test.each([
  [{ day: '2027-03-12' }, { day: 'Choose today or an earlier date.' }],
  [{ day: '0027-03-01' }, { day: 'Choose a date from 2000 on.' }],
  [{ time: '12:01' }, { time: 'That time is still to come. Choose an earlier one.' }],
  [{ time: '' }, { time: 'Choose a time.' }],
  [{ dueNext: '2027-03-11' }, { dueNext: 'Choose a date after the day it was given.' }],
  [{ dueNext: '20280-03-11' }, { dueNext: 'Choose a date within 10 years.' }],
  [{ dueNext: '2030-03-11' }, { dueNext: '2030-03-11' }],
  [
    { day: '2025-01-02', time: '09:30', dueNext: '2026-01-02' },
    { at: new Date(2025, 0, 2, 9, 30).getTime() },
  ],
])('a vaccine with %j gives %j', (typed, outcome) => {
  expect(submit('vaccine', { name: 'Rabies', now: false, ...typed })).toMatchObject(outcome);
});
