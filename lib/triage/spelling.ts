import { ASKS_IN_GENERAL, NOT_HAPPENING } from './harmless';
import { SIGNS, WARNINGS } from './signs';

const list = (words: string) => words.match(/[a-z]+/g) ?? [];

/** Unlike any other word, so two slips still point to them. */
const HARD_WORDS = list(`
  chocolate xylitol macadamia rhododendron daffodil marijuana ibuprofen paracetamol acetaminophen naproxen
  antidepressants antifreeze heatstroke unconscious unresponsive lethargic diarrhoea anaphylaxis`);

/** The other words that the rules lean on most. One slip is forgiven. */
const KEY_WORDS = list(`
  poison poisoned poisoning poisonous toxic overdose swallowed ingested eaten chewed licked
  grapes raisin raisins sultanas onion onions garlic alcohol caffeine mushroom mushrooms brownies
  azalea oleander cannabis nicotine cigarette tylenol advil aspirin adderall medication medicine
  tablets painkillers vitamins bleach detergent fertiliser pesticide insecticide pellets
  battery batteries magnet magnets needle seizure seizures seizing convulsing convulsions twitching
  foaming frothing bleeding blood bloody puncture broken fracture attacked snake rattlesnake scorpion
  bloat bloated swollen swelling distended stomach abdomen retching heaving overheated overheating
  panting hypothermia temperature breathe breathing choking gasping struggling difficulty throat tongue
  collapse collapsed fainted paralysed staggering disoriented vomit vomited vomiting throwing puking
  urinate urinating straining pregnant labour contractions whelping emergency electrocuted allergic`);

/** Real words that are one slip from a word of the rules. */
const LOOKALIKES = `
  beach breach breaching breeding blending blond bloods bloom brood boat blot raising grades grates graves grazes
  snack shake sneak stake sake cooking chewer liked linked lacked tables would topic tonic prison
  parting painting planting pasting patting hearing heading healing heating reaching staining spraining
  smelling selling spelling sizing forming grasping overeating overhearing meditation aspiring batter tired
  there lots form cast acts barley fats fist gaps odor spilt tied trial attached deterrent infested threat overdone`;

const KNOWN = new Set(
  list([Object.values(SIGNS), WARNINGS, ASKS_IN_GENERAL, NOT_HAPPENING, KEY_WORDS, LOOKALIKES].join()),
);

/** Whether at most `slips` added, dropped, changed or swapped letters turn one word into the other. */
function within(slips: number, a: string, b: string): boolean {
  if (a === b) return true;
  if (slips === 0 || Math.abs(a.length - b.length) > slips) return false;
  let at = 0;
  while (a[at] === b[at]) at++;
  const skipping = (inA: number, inB: number) => within(slips - 1, a.slice(at + inA), b.slice(at + inB));
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at];
  return skipping(1, 1) || skipping(1, 0) || skipping(0, 1) || (swapped && skipping(2, 2));
}

/** Roughly how a word sounds, so that "seezure" and "siesure" meet "seizure". */
const soundOf = (word: string) =>
  word
    .replace(/^x|z/g, 's')
    .replace(/ph/g, 'f')
    .replace(/c?k/g, 'c')
    .replace(/e[aei]|ie/g, 'e')
    .replace(/y/g, 'i')
    .replace(/(.)\1/g, '$1')
    .replace(/(er|ure?)$/, 'r');

const BY_SOUND = new Map([...HARD_WORDS, ...KEY_WORDS].map((word) => [soundOf(word), word]));

const swapsOf = (word: string) =>
  [...word.slice(1)].map((letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2));

/** The word of the rules that was probably meant, or the word itself. */
export function respell(word: string): string {
  if (word.length < 4 || word.length > 20 || KNOWN.has(word)) return word;
  const near = (slips: number) => (key: string) => key[0] === word[0] && within(slips, word, key);
  return (
    BY_SOUND.get(soundOf(word)) ??
    KEY_WORDS.find(near(1)) ??
    HARD_WORDS.find(near(2)) ??
    swapsOf(word).find((swapped) => KNOWN.has(swapped)) ??
    word
  );
}
