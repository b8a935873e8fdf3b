import { listWords } from '../body/wording.ts';
import type { BarkCategory, BarkReply, BarkRequest } from '../contracts/bark.ts';
import type { Situation } from '../contracts/result.ts';
import { rankBark } from './ranking.ts';
import { listTraits, mayBeGrowl, type Trait } from './traits.ts';

const SOUNDS: Record<Trait, string> = {
  deep: 'very deep',
  low: 'low',
  middle: 'of middle pitch',
  high: 'high',
  harsh: 'harsh',
  rough: 'a little rough',
  clear: 'clear',
  pure: 'almost a pure tone',
  long: 'drawn out',
  single: 'made once',
  fast: 'quickly repeated',
  steady: 'steadily repeated',
  spaced: 'repeated after long pauses',
};

const SETTINGS: Record<Situation, string> = {
  visitor: 'With a visitor about',
  child: 'With a child nearby',
  other_dog: 'With another dog about',
  food: 'Around food',
  noise: 'After a noise',
  alone: 'From a dog left alone',
};

const WORDS: Record<BarkCategory, { meaning: string; tip: string }> = {
  playful: {
    meaning: 'excitement or an invitation to play',
    tip: 'If the body is loose and bouncy too, join in with a toy. Pause the game when the barking builds, and start again after a quiet moment.',
  },
  alert: {
    meaning: 'a reaction to something that disturbed the dog',
    tip: 'Look for the cause, then call your dog away and reward the first quiet moment. Shouting tends to add to the alarm.',
  },
  hungry: {
    meaning: 'a request for some, though hunger itself cannot be heard',
    tip: 'Check when the last meal was. Keep to regular mealtimes, and put the bowl down after a quiet moment.',
  },
  anxious: {
    meaning: 'unease or a call for company',
    tip: 'Stay calm and offer a quiet place near you. Never punish the sound. If it keeps happening or starts suddenly, ask a vet.',
  },
  attention: {
    meaning: 'a dog that is asking for something',
    tip: 'Check for a real need first, such as water or a trip outside. Then wait for a quiet moment, and give your attention to that.',
  },
};

export const GROWL_TIP =
  'Stop what is happening and let your dog move away. Never punish a growl: it is a warning that you want to keep.';

const NO_VOICE = {
  category: null,
  confidence: 0,
  explanation: 'There was sound, but no voice stood out in it.',
  tip: 'Record a few steps from your dog, away from wind, traffic and the television.',
};

export const describeSound = (bark: BarkRequest) =>
  `The sound was ${listWords(listTraits(bark).map((trait) => SOUNDS[trait]))}.`;

/** The answer of the rules alone. */
export function readBark(bark: BarkRequest): BarkReply {
  const [best] = rankBark(bark);
  if (!best) return { ...NO_VOICE, model: null };
  const { meaning, tip } = WORDS[best.category];
  const setting = bark.situation ? SETTINGS[bark.situation] : 'On its own';
  return {
    ...best,
    explanation: `${describeSound(bark)} ${setting}, that best fits ${meaning}.`,
    tip: mayBeGrowl(bark) ? GROWL_TIP : tip,
    model: null,
  };
}
