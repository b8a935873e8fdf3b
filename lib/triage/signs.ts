// All rules are in the notation of phrases.ts, and read the text that words.ts makes: "she's" reads as "he".
import { ACCIDENTS } from './accidents';
import type { Emergency } from './emergency';
import { TASTED } from './hazards';
import { ILLNESSES } from './illnesses';
import type { Signs } from './phrases';
import { BELLY, SHAKING, SWOLLEN, UNABLE, UPSET, WEAK } from './vocabulary';

/** Any mention raises the banner, even in a general question, a denial or an old story. */
export const ALWAYS: Partial<Record<Emergency, string>> = {
  poison: '*poison*',
  seizure: 'seizure*',
  bleeding: '*bleed*',
};

export const SIGNS: Record<Emergency, Signs> = {
  ...ACCIDENTS,
  ...ILLNESSES,
  other: [
    'this is an emergency, its|have|help an? emergency, he|dog|puppy|pup is|be? dying, going|about to die',
  ],
};

/** None is an emergency alone, but signs from two of these lines are. What fear can also cause shares one line. */
export const WARNINGS = [
  UPSET,
  `${WEAK}, glazed|glassy, not ~ himself|herself, not acting right|normal*`,
  `${SHAKING}|drooling|dribbling|salivating|foaming|panting`,
  `in pain, painful|screaming|hunched|groaning, touch* ~ ${BELLY}`,
  `${SWOLLEN}, lumps|bumps all over`,
  'coughing|gagging|hacking',
  'feels|gone|are|ice cold, cold to ~ touch, fever, burning up, heart ~ racing',
  `${UNABLE}|stopped eat|eating or drink*, ${UNABLE}|stopped drink|drinking, cant|not poo|pooed|poop|pooped`,
  `${TASTED} ~ something|plant|leaves|berries|puddle|liquid|powder|rat|mouse, stung|bitten|holes|diabetic|surgery
   fell|falling|fallen off|from|down|through|in|into, hit|banged his|her head, house fire, flea treatment|stuff|drops`,
];
