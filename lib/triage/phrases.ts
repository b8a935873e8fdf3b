/** Any one sign is enough. A sign that is a list needs a phrase from each part, anywhere in the message. */
export type Signs = (string | string[])[];

const gap = (words: number) => `(?: \\w+){0,${words}}`;

/**
 * The notation of the rules. Phrases are separated by commas or lines, and within one:
 *   pale|white   either word; `_` joins the words of one choice, as in threw_up
 *   vomit*       any ending
 *   a|the?       a word that may be missing
 *   ~            up to four other words of the same clause
 *   gums + pale  both sides, in either order, with up to five words of the same clause between
 */
function patternOf(word: string): string {
  if (word === '~') return gap(4);
  const choices = word.replace('?', '').replaceAll('_', ' ').replaceAll('*', '\\w*');
  return word.endsWith('?') ? `(?: (?:${choices}))?` : ` (?:${choices})`;
}

function sourceOf(phrase: string): string {
  const [one = '', other] = phrase.split(' + ').map((side) => side.split(' ').map(patternOf).join(''));
  return other ? `${one}${gap(5)}${other}|${other}${gap(5)}${one}` : one;
}

const compiled = new Map<string, RegExp>();

function compile(phrases: string): RegExp {
  let pattern = compiled.get(phrases);
  if (!pattern) {
    const sources = phrases
      .trim()
      .split(/\s*[,\n]\s*/)
      .map(sourceOf);
    compiled.set(phrases, (pattern = new RegExp(`(?:${sources.join('|')})(?= )`, 'g')));
  }
  return pattern;
}

/** Turns a list of words into one choice, for use inside a phrase. */
export const anyOf = (words: string) => words.trim().split(/\s+/).join('|');

/** `text` comes from `plainWords`. */
export const mentions = (text: string, phrases: string) => text.search(compile(phrases)) >= 0;

export const without = (text: string, phrases: string) => text.replace(compile(phrases), ' _');
