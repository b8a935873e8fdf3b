export const MOODS = ['happy', 'anxious', 'curious', 'alert'] as const;
export type Mood = (typeof MOODS)[number];

export const PARTS = ['ears', 'tail', 'posture', 'eyes', 'mouth', 'head', 'hackles'] as const;
export type Part = (typeof PARTS)[number];

export const HIDDEN = 'not_visible';

export const CUE_VALUES = {
  ears: ['relaxed', 'forward', 'pricked', 'sideways', 'back', 'flat', HIDDEN],
  tail: ['loose', 'raised_loose', 'hanging', 'level', 'high', 'low', 'tucked', 'wrapped', HIDDEN],
  posture: [
    'loose',
    'neutral',
    'walking',
    'moving',
    'play_bow',
    'resting',
    'belly_up',
    'investigating',
    'forward',
    'paw_lift',
    'crouched',
    'lying_tense',
    'rigid',
    HIDDEN,
  ],
  eyes: ['soft', 'attentive', 'closed', 'averted', 'worried', 'whale', 'hard', HIDDEN],
  mouth: [
    'open_loose',
    'closed_soft',
    'tight',
    'stress_pant',
    'lick_or_yawn',
    'barking',
    'holding',
    'teeth_bared',
    HIDDEN,
  ],
  head: ['level', 'tilted', 'raised', 'lowered', 'resting', HIDDEN],
  hackles: ['flat', 'raised', HIDDEN],
} as const;
export type CueValue<P extends Part = Part> = (typeof CUE_VALUES)[P][number];

/** A value for some of the parts. */
export type CueSet = { [P in Part]?: CueValue<P> };

/** One entry for every value that can be seen. */
export type CueTable<T> = { [P in Part]: Record<Exclude<CueValue<P>, typeof HIDDEN>, T> };
export type SparseCueTable<T> = { [P in Part]?: Partial<Record<CueValue<P>, T>> };

export interface Cue {
  part: Part;
  value: CueValue;
}

export const visibleCues = (part: Part): Cue[] =>
  CUE_VALUES[part].filter((value) => value !== HIDDEN).map((value) => ({ part, value }));

export function lookUp<T>(table: SparseCueTable<T>, { part, value }: Cue): T | undefined {
  const row: Partial<Record<CueValue, T>> | undefined = table[part];
  return row?.[value];
}

export const CONCERNS = [
  'head_pressing',
  'swollen_belly',
  'laboured_breathing',
  'collapse',
  'hunched_back',
  'prayer_position',
  'wound',
] as const;
export type Concern = (typeof CONCERNS)[number];

/** Why a reading has no mood. */
export type Obstacle = 'no_dog' | 'several_dogs' | 'asleep' | 'dark' | 'blurred' | 'too_far' | 'too_little';
