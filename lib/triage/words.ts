import { respell } from './spelling';

/** In order, each pattern and what stands for it. A full stop ends a clause. */
const REWRITES: [RegExp, string][] = [
  [/['’‘`]/g, ''],
  [/(\d)[.,]\d+/g, '$1'],
  [/(\d)([a-z])/g, '$1 $2'],
  [/&/g, ' and '],
  [/[.,;:!?\n]+/g, ' . '],
  [/[^a-z\d.]+/g, ' '],
  [
    /\b(cannot|can not|can t|cnt|couldnt|could not|unable to|(not|isnt|hasnt|wasnt)( been)? able to|can no longer)\b/g,
    'cant',
  ],
  [/\b(will not|won t|wouldnt|would not|refus(es|ing) to)\b/g, 'wont'],
  [/\b(is|are|was|has|have|had|does|did|do|ai)n ?t\b/g, 'not'],
  [/\b(hes|shes|she)\b/g, 'he'],
  [/\b(but|because|and(?= (he|i|we|now|today)\b))\b/g, '.'],
];

/** Lower-case words with a space on each side, with contractions made alike and key words respelt. */
export function plainWords(message: string, dogName?: string): string {
  // A dog may be called Cocoa or Socks.
  const parts = message.split(/\b/);
  const named = parts.findIndex((part) => part === dogName);
  const unnamed = parts.map((part, index) => (index === named ? 'he' : part)).join('');

  const text = REWRITES.reduce((sofar, [from, to]) => sofar.replace(from, to), unnamed.toLowerCase());
  return ` ${text.trim().split(' ').map(respell).join(' ')} `;
}
