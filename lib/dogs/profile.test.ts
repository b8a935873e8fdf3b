import { describeAge } from './age';
import { suggestBreeds } from './breeds';
import { BLANK_PROFILE, profileSchema } from './profile';

test.each([
  ['lab', 'Labrador retriever'],
  [' COLLIE', 'Border collie'],
  ['germ shep', 'German shepherd'],
  ['Alsatian', 'German shepherd'],
  ['staffy', 'Staffordshire bull terrier'],
  ['bichon frise', 'Bichon frisé'],
  ['St. Bernard', 'Saint Bernard'],
  ['shih-tzu', 'Shih tzu'],
])('typing “%s” suggests %s first', (typed, breed) => {
  expect(suggestBreeds(typed)[0]).toBe(breed);
});

test.each(['', ' ', '(*', '柴犬', 'Lab and something small', 'Beagle'])(
  '“%s” needs no suggestion',
  (typed) => {
    expect(suggestBreeds(typed)).toEqual([]);
  },
);

test.each([
  ['0021-05-01', /Check the year/],
  ['20211-05-01', /Check the year/],
  ['2999-05-01', /not in the future/],
])('the birth date %s is refused with its cause', (birthDate, cause) => {
  const { error } = profileSchema.safeParse({ ...BLANK_PROFILE, name: 'Pip', birthDate });
  expect(error.issues[0].message).toMatch(cause);
});

test.each([
  ['2027-01-03', 'Under a week'],
  ['2026-11-05', '9 weeks'],
  ['2025-01-08', '23 months'],
  ['2025-01-07', '2 years'],
])('a dog born on %s is described as %s', (birthDate, age) => {
  expect(describeAge(birthDate, Date.parse('2027-01-07T09:00'))).toBe(age);
});
