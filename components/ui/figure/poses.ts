// The figure faces right in a 230 by 168 box and stands on y = 158. Every list is x, y pairs.
import { type CueSet, type CueTable, HIDDEN } from '@shared/body/vocabulary';
import type { Anatomy } from '@shared/contracts/dog';

/** Each field is a list of numbers, so that any two poses can be blended. */
export type Pose = Record<
  'trunk' | 'head' | 'hind' | 'farHind' | 'fore' | 'farFore' | 'tail' | 'ear',
  number[]
>;
type Stance = Omit<Pose, 'tail' | 'ear'>;

/** A paw flat on the ground, and its toes. */
const paw = (x: number) => [x, 153, x + 7, 153.5];

// trunk: hip, chest. head: centre, then degrees. Hind legs: knee, hock, paw, toes. Forelegs: elbow, paw, toes.
// prettier-ignore
const STANCES: CueTable<Stance>['posture'] = {
  loose: { trunk: [78, 96, 140, 97], head: [168, 54, -4], hind: [83, 124, 70, 141, ...paw(71)], farHind: [98, 124, 85, 141, ...paw(86)], fore: [143, 128, ...paw(144)], farFore: [129, 128, ...paw(130)] },
  neutral: { trunk: [78, 95, 140, 96], head: [169, 58, 2], hind: [84, 124, 72, 141, ...paw(73)], farHind: [93, 124, 81, 141, ...paw(82)], fore: [142, 128, ...paw(142)], farFore: [133, 128, ...paw(133)] },
  walking: { trunk: [78, 97, 140, 98], head: [173, 63, 4], hind: [74, 125, 56, 139, ...paw(52)], farHind: [103, 122, 96, 141, ...paw(102)], fore: [151, 128, ...paw(163)], farFore: [126, 128, 114, 149, 118, 154] },
  moving: { trunk: [82, 94, 142, 96], head: [178, 64, 2], hind: [66, 120, 42, 124, 29, 133, 24, 138], farHind: [80, 124, 58, 136, 48, 146, 45, 151], fore: [167, 116, 191, 123, 197, 127], farFore: [153, 126, 173, 141, 180, 143] },
  play_bow: { trunk: [74, 91, 130, 129], head: [165, 97, -10], hind: [80, 122, 67, 140, ...paw(68)], farHind: [94, 122, 82, 140, ...paw(83)], fore: [146, 151, ...paw(177)], farFore: [156, 150, ...paw(189)] },
  resting: { trunk: [74, 139, 134, 134], head: [162, 92, 0], hind: [100, 146, 78, 153, ...paw(101)], farHind: [102, 146, 84, 153, ...paw(106)], fore: [148, 151, ...paw(177)], farFore: [156, 150, ...paw(188)] },
  belly_up: { trunk: [74, 139, 132, 134], head: [174, 138, -52], hind: [82, 112, 63, 103, 58, 91, 52, 88], farHind: [98, 113, 83, 99, 81, 87, 76, 83], fore: [138, 103, 121, 88, 115, 92], farFore: [150, 106, 142, 83, 135, 83] },
  investigating: { trunk: [70, 94, 132, 103], head: [176, 120, 44], hind: [73, 123, 59, 140, ...paw(58)], farHind: [91, 123, 80, 141, ...paw(82)], fore: [135, 131, ...paw(143)], farFore: [119, 131, ...paw(118)] },
  forward: { trunk: [80, 94, 144, 91], head: [168, 47, -3], hind: [77, 123, 60, 141, ...paw(61)], farHind: [92, 123, 75, 141, ...paw(76)], fore: [147, 125, ...paw(148)], farFore: [133, 125, ...paw(134)] },
  paw_lift: { trunk: [76, 95, 138, 99], head: [175, 65, 0], hind: [81, 124, 68, 141, ...paw(69)], farHind: [96, 124, 83, 141, ...paw(84)], fore: [161, 124, 157, 137, 154, 141], farFore: [127, 129, ...paw(128)] },
  crouched: { trunk: [78, 112, 132, 113], head: [165, 84, 4], hind: [93, 132, 70, 141, ...paw(71)], farHind: [108, 132, 85, 141, ...paw(86)], fore: [130, 136, ...paw(144)], farFore: [116, 136, ...paw(130)] },
  lying_tense: { trunk: [80, 131, 132, 132], head: [168, 112, 4], hind: [102, 140, 74, 151, ...paw(92)], farHind: [108, 140, 86, 151, ...paw(104)], fore: [132, 151, ...paw(158)], farFore: [142, 151, ...paw(169)] },
  rigid: { trunk: [78, 94, 138, 95], head: [176, 72, 5], hind: [71, 123, 59, 140, ...paw(56)], farHind: [83, 123, 71, 140, ...paw(68)], fore: [146, 127, ...paw(153)], farFore: [135, 127, ...paw(141)] },
};

/** Added to the stance's head. */
const HEAD_SHIFTS: CueTable<number[]>['head'] = {
  level: [0, 0, 0],
  tilted: [3, 3, 15],
  raised: [-1, -6, -8],
  lowered: [5, 15, 11],
  resting: [12, 42, 8],
};

/** A cubic curve from the root of the tail: two handles and the tip. */
const TAILS: CueTable<number[]>['tail'] = {
  loose: [-19, 3, -31, -5, -36, -24],
  raised_loose: [-22, -6, -26, -34, -2, -42],
  hanging: [-14, 8, -10, 32, -22, 42],
  level: [-16, 1, -31, 0, -46, -4],
  high: [-9, -13, -12, -28, -8, -48],
  low: [-8, 10, -10, 28, -7, 48],
  tucked: [-9, 26, -2, 38, 27, 38],
  wrapped: [-22, 12, -14, 30, 16, 28],
};
const CURLED_TAIL = [-22, -22, 30, -44, 16, -12];
const LOW_SET_TAIL = [-10, 16, -10, 50, -30, 38];

/** Degrees from upright, and length. */
const EARS: CueTable<number[]>['ears'] = {
  relaxed: [-32, 1],
  forward: [-4, 1],
  pricked: [10, 1.1],
  sideways: [-48, 0.72],
  back: [-64, 1],
  flat: [-92, 1],
};

const LOWEST_HEAD = 138;

const seenOr = <V extends string>(value: V | typeof HIDDEN | undefined, usual: NoInfer<V>) =>
  (value === undefined || value === HIDDEN ? usual : value) as Exclude<V, typeof HIDDEN>;

function tailCurve(cues: CueSet, { tailShape }: Anatomy): number[] {
  const tail = seenOr(cues.tail, 'loose');
  if (tailShape === 'curled' && ['loose', 'raised_loose', 'high'].includes(tail)) return CURLED_TAIL;
  return tailShape === 'low_set' && tail === 'loose' ? LOW_SET_TAIL : TAILS[tail];
}

export function poseFor(cues: CueSet, anatomy: Anatomy): Pose {
  const posture = seenOr(cues.posture, 'neutral');
  const stance = STANCES[posture];
  // A nose that is already on the ground can go no lower.
  const shift = HEAD_SHIFTS[posture === 'investigating' ? 'level' : seenOr(cues.head, 'level')];
  const [x = 0, y = 0, angle = 0] = stance.head.map((value, index) => value + (shift[index] ?? 0));
  return {
    ...stance,
    head: [x, Math.min(y, LOWEST_HEAD), angle],
    tail: tailCurve(cues, anatomy),
    ear: EARS[seenOr(cues.ears, 'relaxed')],
  };
}

export function blendPoses(from: Pose, to: Pose, share: number): Pose {
  const blended = { ...to };
  for (const joint of Object.keys(to) as (keyof Pose)[]) {
    blended[joint] = to[joint].map((end, index) => end * share + (from[joint][index] ?? end) * (1 - share));
  }
  return blended;
}
