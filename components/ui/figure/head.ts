// Drawn around the centre of the skull, nose to the right.
import { figureColors as ink } from '@/constants/theme';
import { type CueSet, type CueTable, HIDDEN } from '@shared/body/vocabulary';
import type { EarShape } from '@shared/contracts/dog';
import { disc, limb, type Shape } from './paths';

const line = (d: string, stroke: string = ink.farCoat): Shape => ({ d, stroke, fill: 'none' });
const pupil = (x: number, y: number, r: number): Shape => ({ d: disc(x, y, r), fill: ink.eye });
const white = (d: string): Shape => ({ d, fill: ink.white });
const tongue = (d: string): Shape => ({ d, fill: ink.tongue });

const EAR_OUTLINES: Record<EarShape, string> = {
  upright: 'M-9 3Q-10-14-1-26Q1-28 3-25Q10-12 8 3Q0 8-9 3Z',
  semi_erect: 'M-9 3Q-10-11-4-18Q1-22 8-18Q15-14 16-7Q11-8 8-10Q9-3 8 3Q0 8-9 3Z',
  cropped: 'M-7 3Q-5-10 2-27Q3-28 3.5-26L6 3Q0 7-7 3Z',
  drop: 'M-7-3Q0-9 7-3Q10 10 2 23Q-1 26-4 23Q-12 11-7-3Z',
};

const EYES: CueTable<Shape[]>['eyes'] = {
  soft: [{ d: 'M5.2-4.4Q8-9 10.8-4.4Q8-2.2 5.2-4.4Z', fill: ink.eye }],
  attentive: [pupil(8, -5, 2.7), white(disc(8.9, -5.9, 0.8))],
  closed: [line('M5-5Q8-2.5 11-5', ink.eye)],
  averted: [
    white('M3.6-4.6Q8-8 12-4.6Q8-0.6 3.6-4.6Z'),
    pupil(6, -4.2, 2),
    line('M3.6-5Q8-7.4 12-5', ink.eye),
  ],
  worried: [pupil(8, -4.5, 2.5), line('M3.5-8.6Q8-8.8 10.8-12.2')],
  whale: [{ ...white(disc(7.5, -5, 4.2)), stroke: ink.farCoat }, pupil(9.3, -5, 2.3)],
  hard: [pupil(8, -4.6, 2.6), line('M3.6-9.4L12.4-6.2', ink.eye)],
};

interface Mouth {
  /** Where the chin sits when the jaw is open. */
  chin?: number[];
  inside?: Shape[];
  over?: Shape[];
}

const MOUTHS: CueTable<Mouth>['mouth'] = {
  open_loose: { chin: [20, 17], inside: [tongue('M14 10h14q4 14-3 16q-7 0-11-16Z')] },
  closed_soft: { over: [line('M32 7.5Q22 10.5 15 8.5')] },
  tight: { over: [line('M32 7.5L17 8L13.5 10.5', ink.nose)] },
  stress_pant: {
    chin: [24, 16],
    inside: [tongue('M14 10h16q10 3 7 8q-9 3-23-8Z')],
    over: [line('M24 11.5Q10 13 3 7M2 3.5Q-1.5 7 1.5 11')],
  },
  lick_or_yawn: { over: [line('M30 8Q22 10 15 9'), tongue('M25 9Q34 8 35 1Q38-2 40.5 2Q41 14 25 9Z')] },
  barking: {
    chin: [24, 23],
    inside: [{ d: 'M8 9L30 9L23 21Z', fill: ink.nose }],
    over: [line('M39 13l7 0M37 19l6 4')],
  },
  holding: { chin: [22, 21], over: [{ d: disc(24, 14, 6.5), fill: ink.toy }] },
  teeth_bared: {
    chin: [26, 14],
    over: [
      { d: 'M13 10Q22 3 33 5.5L30 13Q20 14 13 10Z', fill: ink.nose },
      white('M17 7.7l2.4 3.4l1.6-5ZM21.5 6l2.2 4.6l1.8-5.4ZM26.5 5.1l2.4 7l2.4-6.9Z'),
      line('M18-3.5q2 2 1 4.5M22.5-2.8q2 2 1 4'),
    ],
  },
};

function earShapes(
  cues: CueSet,
  shape: EarShape,
  [angle = 0, length = 1]: number[],
): [far: Shape, near: Shape] {
  // A hanging ear swings the opposite way round its base, and less far.
  const turn = shape === 'drop' ? -(angle + 24) * 0.95 : angle;
  const unseen = cues.ears === HIDDEN;
  const ear = (x: number, fill: string): Shape => ({
    d: EAR_OUTLINES[shape],
    fill,
    transform: `translate(${x} -11) rotate(${turn}) scale(1 ${length})`,
  });
  return [
    ear(shape === 'drop' ? -1 : 3, unseen ? ink.farUnseen : ink.farAccent),
    ear(shape === 'drop' ? -9 : -6, unseen ? ink.unseen : ink.accent),
  ];
}

export function headShapes(cues: CueSet, earShape: EarShape, earPose: number[]): Shape[] {
  const { eyes = 'attentive', mouth = 'closed_soft' } = cues;
  const { chin, inside = [], over = [] } = mouth === HIDDEN ? {} : MOUTHS[mouth];
  const [farEar, nearEar] = earShapes(cues, earShape, earPose);
  const jaw = chin ? limb([4, 11, ...chin], [7, 3]) : '';
  const unseen = eyes === HIDDEN && mouth === HIDDEN;
  return [
    farEar,
    ...inside,
    { d: disc(0, 0, 18) + limb([8, 3, 30, 4], [10.5, 6.6]) + jaw, fill: unseen ? ink.unseen : ink.coat },
    { d: limb([34.4, 1, 35.6, 1], [3.6, 3.6]), fill: ink.nose },
    ...over,
    nearEar,
    ...(eyes === HIDDEN ? [] : EYES[eyes]),
  ];
}
