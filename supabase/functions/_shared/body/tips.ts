// Reward-based advice. {dog} stands for the dog's name, and never opens a sentence.
import type { Situation } from '../contracts/result.ts';
import { type Cue, lookUp, type Mood, type SparseCueTable } from './vocabulary.ts';

const BY_MOOD: Record<Mood, string> = {
  happy: 'Notice what {dog} is enjoying, and use it as a reward in training.',
  anxious: 'Make things easier for {dog}: more distance, less noise and a way out.',
  curious: 'Give {dog} time to look and sniff, then reward a glance back at you.',
  alert: 'Find what {dog} has noticed, add some distance and reward any look back at you.',
};

const NEVER_PUNISH =
  'Stop what is happening and back away calmly. Never punish a warning: it is how {dog} avoids a bite.';
const MOVE_AWAY = 'Move away from whatever {dog} is watching, and let {dog} choose when to come back.';
const UNFREEZE = 'A freeze asks for room. Take your hands away, turn side-on and let {dog} move off.';

const BY_CUE: Record<Mood, SparseCueTable<string>> = {
  happy: {
    posture: {
      play_bow: 'That is an invitation to play. Keep the game short, with pauses so {dog} can ask for more.',
      resting: 'Reward calm too. Quietly leave a treat between the paws and let {dog} rest.',
    },
    eyes: { soft: 'If you stroke {dog}, pause after a few seconds. Carry on only if {dog} asks for more.' },
    tail: {
      loose: 'A relaxed dog learns well. Try two minutes of an easy cue with {dog}, and pay with treats.',
    },
  },
  anxious: {
    ears: { flat: MOVE_AWAY },
    tail: { tucked: MOVE_AWAY },
    posture: {
      crouched:
        'Turn side-on and do not lean over {dog}. Toss a treat away from you, so there is no need to come close.',
      rigid: UNFREEZE,
      lying_tense: UNFREEZE,
    },
    eyes: { whale: 'Stop touching or reaching, and leave {dog} with anything that is being guarded.' },
    mouth: {
      stress_pant:
        'Take {dog} somewhere cool and quiet, with water. Call a vet if the panting does not ease.',
      lick_or_yawn: 'This can be early unease. Pause what you are doing and give {dog} a break.',
      teeth_bared: NEVER_PUNISH,
    },
  },
  curious: {
    posture: {
      investigating: 'Let {dog} sniff at leisure on a loose lead, once you know the find is harmless.',
    },
    head: { tilted: 'A tilt means {dog} is listening. Say a cue once, and reward the first good try.' },
  },
  alert: {
    tail: {
      high: 'Excitement is rising. Walk {dog} away in a wide curve and scatter a few treats to sniff out.',
    },
    posture: {
      forward: 'Keep the lead slack and call {dog} cheerfully before a lunge can start. Reward the turn.',
      rigid: UNFREEZE,
    },
    eyes: { hard: 'Do not stare back or grab the collar. Block the view and call {dog} away for a reward.' },
    mouth: {
      barking: 'Shouting joins in with the barking. Call {dog} away and reward the first quiet second.',
      teeth_bared: NEVER_PUNISH,
    },
    hackles: { raised: 'Add distance until the coat lies flat, then reward {dog} for watching calmly.' },
  },
};

const BY_SITUATION: Record<Situation, { easy: string; tense: string }> = {
  visitor: {
    easy: 'Let {dog} go to the visitor, and reward four paws on the floor.',
    tense: 'Ask the visitor to ignore {dog}, and offer a quiet room with a chew.',
  },
  child: {
    easy: 'Stay within reach of the child, and allow no hugs or face-to-face contact.',
    tense: 'Calmly move the child away now, and put a door or gate between them.',
  },
  other_dog: {
    easy: 'Keep greetings short, and call {dog} away for a treat between them.',
    tense: 'Skip the greeting, and reward {dog} for seeing the other dog from far off.',
  },
  food: {
    easy: 'Serve some of the meal in a puzzle or scattered on the grass.',
    tense: 'Let {dog} eat undisturbed. Swap for something better instead of taking food away.',
  },
  noise: {
    easy: 'Follow each noise with a treat, so that it keeps meaning good things.',
    tense: 'Close the curtains, play a steady sound and let {dog} hide or stay near you.',
  },
  alone: {
    easy: 'Leave a stuffed toy, and build up time alone a few minutes at a go.',
    tense: 'Practise absences so short that {dog} stays calm, and lengthen them slowly.',
  },
};

const naming = (tip: string, name = 'your dog') => tip.replaceAll('{dog}', () => name);

/** Takes the place of any other tip beside "See a vet". */
export const vetFirst = ({ name }: { name?: string }) =>
  naming('Leave training and photos for now. Keep {dog} quiet and comfortable, and call a vet.', name);

interface TipInput {
  mood: Mood;
  strongest?: Cue;
  giveSpace: boolean;
  situation?: Situation | null;
  name?: string;
}

export function chooseTip({ mood, strongest, giveSpace, situation, name }: TipInput): string {
  // Whatever the mood, advice beside "Give space" must not invite anyone closer.
  const tone = giveSpace && mood !== 'alert' ? 'anxious' : mood;
  const tense = tone === 'anxious' || tone === 'alert';
  const main = (strongest && lookUp(BY_CUE[tone], strongest)) ?? BY_MOOD[tone];
  const advice = situation ? `${main} ${BY_SITUATION[situation][tense ? 'tense' : 'easy']}` : main;
  return naming(advice, name);
}
