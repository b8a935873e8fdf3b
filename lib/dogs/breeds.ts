import { BREED_LIST } from './breed-list';

const MOST_SUGGESTIONS = 4;

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[^\s/.,-]+/g) ?? [];

/** Breeds in which every typed word starts a word of the name or a nickname, whatever the case or accents. */
export function suggestBreeds(typed: string): string[] {
  const starts = wordsOf(typed);
  if (starts.length === 0) return [];
  const names = BREED_LIST.split(',')
    .filter((breed) => starts.every((start) => wordsOf(breed).some((word) => word.startsWith(start))))
    .map((breed) => breed.replace(/\/.*/, '').trim());
  return names.filter((name) => name !== typed.trim()).slice(0, MOST_SUGGESTIONS);
}
