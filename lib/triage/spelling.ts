const list = (words: string) => words.trim().split(/\s+/);

/** The words that the rules lean on most, and that are mistyped in a hurry. */
const KEY_WORDS = list(`
  poison poisoned poisoning poisonous toxic overdose swallowed ingested eaten chewed licked drank
  chocolate grape grapes raisin raisins sultanas onion onions garlic xylitol macadamia avocado alcohol caffeine
  mushroom mushrooms daffodil rhododendron azalea oleander marijuana cannabis nicotine cigarette
  ibuprofen paracetamol acetaminophen tylenol advil aspirin naproxen adderall antidepressants medication medicine
  tablets pills painkillers vitamins antifreeze bleach detergent fertiliser pesticide insecticide pellets
  battery batteries magnet magnets needle skewer
  seizure seizures seizing convulsing convulsions twitching foaming frothing
  bleeding blood bloody wound puncture broken fracture attacked snake rattlesnake scorpion stung
  bloat bloated swollen swelling distended stomach belly abdomen retching heaving
  heatstroke overheated overheating panting hypothermia temperature
  breathe breathing choking choked gasping struggling difficulty throat tongue
  collapse collapsed unconscious unresponsive fainted paralysed staggering lethargic disoriented
  vomit vomited vomiting throwing puking diarrhoea urinate urinating urine straining
  pregnant labour contractions whelping emergency electrocuted drowned anaphylaxis allergic
`);

/** Real words that are one slip from a key word. */
const LOOKALIKES = list(`
  beach breach breeding blending boat brood bloom raising grade grades graze grace graph snack shake sneak
  cooking cooked chewer checked cheered locked liked linked lacked tables piles pulls needed would
  parting painting planting pasting patting panning having hearing heading healing heating reaching
  stating staining streaming stung sting strung swung smelling selling spelling sizing switching forming
  bully bella bells poking eater drink drunk attached painted threat breath breathed batter
`);

const KNOWN = new Set([...KEY_WORDS, ...LOOKALIKES]);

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

const BY_SOUND = new Map(KEY_WORDS.map((word) => [soundOf(word), word]));

/** The key word that was probably meant, or the word itself. A long word may hold two slips. */
export function respell(word: string): string {
  if (word.length < 4 || KNOWN.has(word)) return word;
  const candidates = KEY_WORDS.filter((key) => key[0] === word[0]);
  return (
    BY_SOUND.get(soundOf(word)) ??
    candidates.find((key) => within(1, word, key)) ??
    candidates.find((key) => key.length >= 9 && within(2, word, key)) ??
    word
  );
}
