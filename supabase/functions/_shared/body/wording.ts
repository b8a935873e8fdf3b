import { type Cue, type CueTable, lookUp, type Mood, type Obstacle } from './vocabulary.ts';

type Words = [label: string, looksLike: string, inASentence: string];

const CUE_WORDS: CueTable<Words> = {
  ears: {
    relaxed: ['Relaxed', 'at rest or softly back', 'relaxed ears'],
    forward: ['Forward', 'attentive, no tension', 'forward ears'],
    pricked: ['Pricked', 'hard forward', 'pricked ears'],
    sideways: ['Sideways', 'held out from the head', 'ears held sideways'],
    back: ['Back', 'pulled back at the base', 'ears pulled back'],
    flat: ['Flat', 'pressed to the head', 'flat ears'],
  },
  tail: {
    loose: ['Loose', 'usual height, no tension', 'a loose tail'],
    raised_loose: ['Up and loose', 'raised in a soft curve', 'a raised, loose tail'],
    hanging: ['Hanging', 'low and slack', 'a hanging tail'],
    level: ['Level', 'straight out behind', 'a level tail'],
    high: ['High', 'upright and rigid', 'a high, stiff tail'],
    low: ['Low', 'held down and tight', 'a low, tight tail'],
    tucked: ['Tucked', 'held under the body', 'a tucked tail'],
    wrapped: ['Wrapped', 'lying around the body', 'a wrapped tail'],
  },
  posture: {
    loose: ['Loose', 'soft and curved', 'a loose body'],
    neutral: ['Neutral', 'standing or sitting evenly', 'an even stance'],
    walking: ['Walking', 'at an easy pace', 'an easy walk'],
    moving: ['Running', 'in full stride', 'a full stride'],
    play_bow: ['Play bow', 'chest down, head up', 'a play bow'],
    resting: ['Resting', 'lying at ease', 'a resting body'],
    belly_up: ['Belly up', 'rolled onto the back', 'a roll onto the back'],
    investigating: ['Exploring', 'reaching or sniffing', 'a reaching, sniffing body'],
    forward: ['Forward', 'tall, weight on the front', 'a forward stance'],
    paw_lift: ['Paw lift', 'one forepaw up', 'a lifted paw'],
    crouched: ['Crouched', 'low or leaning away', 'a crouch'],
    lying_tense: ['Lying tense', 'down but braced', 'a braced body'],
    rigid: ['Rigid', 'frozen in place', 'a frozen body'],
  },
  eyes: {
    soft: ['Soft', 'lids at ease', 'soft eyes'],
    attentive: ['Attentive', 'open, smooth brow', 'attentive eyes'],
    closed: ['Closed', 'shut or blinking', 'closed eyes'],
    averted: ['Averted', 'looking away', 'averted eyes'],
    worried: ['Worried', 'brow drawn up', 'a worried brow'],
    whale: ['Whale eye', 'whites show, face tense', 'the whites of the eyes'],
    hard: ['Hard', 'a fixed stare', 'a hard stare'],
  },
  mouth: {
    open_loose: ['Open', 'loose, tongue at ease', 'a loose, open mouth'],
    closed_soft: ['Closed', 'soft lips', 'a softly closed mouth'],
    tight: ['Tight', 'clamped shut', 'a tight mouth'],
    stress_pant: ['Stress pant', 'corners drawn back', 'tense panting'],
    lick_or_yawn: ['Lick or yawn', 'with no food or nap near', 'a lick or yawn'],
    barking: ['Barking', 'open, lips forward', 'barking'],
    holding: ['Holding', 'carrying something', 'a full mouth'],
    teeth_bared: ['Teeth bared', 'lips lifted, muzzle wrinkled', 'bared teeth'],
  },
  head: {
    level: ['Level', 'carried as usual', 'a level head'],
    tilted: ['Tilted', 'cocked to one side', 'a tilted head'],
    raised: ['Raised', 'high and fixed', 'a raised head'],
    lowered: ['Lowered', 'down or turned away', 'a lowered head'],
    resting: ['Resting', 'laid on something', 'a resting head'],
  },
  hackles: {
    flat: ['Flat', 'coat lies smooth', 'a smooth coat'],
    raised: ['Raised', 'hair up along the back', 'raised hackles'],
  },
};

export function describeCue(cue: Cue) {
  const [label, looksLike, inASentence] = lookUp(CUE_WORDS, cue) ?? ['Not seen', 'out of view', ''];
  return { label, looksLike, inASentence };
}

const SUGGESTS: Record<Mood, string> = {
  happy: 'a dog at ease',
  anxious: 'a worried dog',
  curious: 'an interested dog',
  alert: 'a dog on watch',
};

/** "a", "a and b", "a, b and c". Hermes has no Intl.ListFormat. */
export const listWords = (words: string[]) =>
  [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');

/** Both lists come strongest first. */
export function explainMood(mood: Mood, supporting: Cue[], against: Cue[], clear: boolean): string {
  const name = (cues: Cue[]) => listWords(cues.slice(0, 3).map((cue) => describeCue(cue).inASentence));
  const reason = supporting.length
    ? `This ${clear ? 'looks like' : 'might be'} ${SUGGESTS[mood]}, going by ${name(supporting)}.`
    : `The overall look suggests ${SUGGESTS[mood]}, but no single cue confirms it.`;
  return against.length ? `${reason} Against that: ${name(against)}.` : reason;
}

export const OBSTACLE_WORDS: Record<Obstacle, { title: string; explanation: string; tip: string }> = {
  no_dog: {
    title: 'No dog found',
    explanation: 'There is no dog to read in this photo.',
    tip: 'Stand to the side and fit the whole dog in the frame, ears to tail.',
  },
  several_dogs: {
    title: 'More than one dog',
    explanation: 'The cues of several dogs would be mixed together.',
    tip: 'Take a photo with just one dog in the frame.',
  },
  asleep: {
    title: 'Fast asleep',
    explanation: 'A sleeping dog shows no mood to read.',
    tip: 'Leave the nap undisturbed, and scan again afterwards.',
  },
  dark: {
    title: 'Too dark to read',
    explanation: 'The ears, eyes and tail are lost in shadow.',
    tip: 'Turn on a lamp or move near a window, with the light behind you.',
  },
  blurred: {
    title: 'Too blurred to read',
    explanation: 'Movement or soft focus has smeared the details.',
    tip: 'Hold the phone in both hands and wait for a still moment.',
  },
  too_far: {
    title: 'Too far away',
    explanation: 'The dog is too small in the photo to show its face.',
    tip: 'Zoom in until the dog fills the frame. Walking closer can change the mood.',
  },
  too_little: {
    title: 'Too little to go on',
    explanation: 'None of the cues that were seen points to a mood.',
    tip: 'Watch from the side for a moment, and look at the ears, tail and face together.',
  },
};
