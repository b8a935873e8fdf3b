import { figureColors as ink } from '@/constants/theme';
import { type CueSet, HIDDEN } from '@shared/body/vocabulary';
import type { Anatomy } from '@shared/contracts/dog';
import { headShapes } from './head';
import { limb, type Shape } from './paths';
import type { Pose } from './poses';

const SHADOW: Shape = { d: 'M34 159a78 4 0 1 0 156 0a78 4 0 1 0-156 0Z', fill: ink.shadow };
const HIND_RADII = [16, 8.5, 5, 4.6, 4.2];
const FORE_RADII = [12, 6.4, 4.8, 4.2];
const TAIL_RADII = [4.6, 5, 5.4, 5.7, 5.8, 5.8, 5.7, 5.4, 5, 4.4, 3.7, 2.9, 2.1];
const DOCKED_RADII = [4.8, 4.8, 4.6, 4.2];
const GROUND = 158;

function tailPath(x: number, y: number, curve: number[], radii: number[]): string {
  const points = radii.flatMap((radius, index) => {
    const t = index / (TAIL_RADII.length - 1);
    const shares = [3 * t * (1 - t) ** 2, 3 * t ** 2 * (1 - t), t ** 3];
    const along = (axis: number) =>
      shares.reduce((sum, share, handle) => sum + share * (curve[2 * handle + axis] ?? 0), 0);
    return [x + along(0), Math.min(y + along(1), GROUND - radius)];
  });
  return limb(points, radii);
}

function hacklesPath(hipX: number, hipY: number, chestX: number, chestY: number): string {
  return [0.15, 0.3, 0.45, 0.6, 0.75, 0.9]
    .map((t) => `M${hipX + (chestX - hipX) * t - 5} ${hipY + (chestY - hipY) * t - 14 - 7 * t}l1 -11l10 11Z`)
    .join('');
}

function placedHead(pose: Pose, cues: CueSet, { earShape }: Anatomy): Shape[] {
  const [x, y, angle] = pose.head;
  return headShapes(cues, earShape ?? 'upright', pose.ear).map((shape) => ({
    ...shape,
    transform: `translate(${x} ${y}) rotate(${angle}) ${shape.transform ?? ''}`.trim(),
  }));
}

/** The head on a short neck. */
export function bustShapes(pose: Pose, cues: CueSet, anatomy: Anatomy): Shape[] {
  const [x = 0, y = 0] = pose.head;
  const neck = `M${x - 16} ${y - 8}q-7 14-15 24q10 13 34 12q-1-8 4-16Z`;
  return [{ d: neck, fill: ink.coat }, ...placedHead(pose, cues, anatomy)];
}

/** The figure as flat shapes, back to front. */
export function figureShapes(pose: Pose, cues: CueSet, anatomy: Anatomy): Shape[] {
  const [hipX = 0, hipY = 0, chestX = 0, chestY = 0] = pose.trunk;
  const [headX = 0, headY = 0] = pose.head;
  const legs = (hind: number[], fore: number[], inset: number) =>
    limb([hipX + inset, hipY + 3, ...hind], HIND_RADII) +
    limb([chestX + 3 - inset, chestY + 5, ...fore], FORE_RADII);
  const waist = [hipX + 0.4 * (chestX - hipX), hipY + 0.4 * (chestY - hipY) - 2.4];
  const trunk = limb([hipX, hipY, ...waist, chestX, chestY], [18.5, 16, 24]);
  const neck = limb([chestX + 2, chestY - 4, headX - 3, headY + 3], [21, 14.5]);

  const unseen = cues.posture === HIDDEN;
  const body: Shape = {
    d: trunk + neck + legs(pose.hind, pose.fore, 0),
    fill: unseen ? ink.unseen : ink.coat,
  };
  const tail: Shape = {
    d: tailPath(hipX - 15, hipY - 8, pose.tail, anatomy.tailShape === 'docked' ? DOCKED_RADII : TAIL_RADII),
    fill: cues.tail === HIDDEN ? ink.farUnseen : ink.accent,
  };

  return [
    SHADOW,
    { d: legs(pose.farHind, pose.farFore, 6), fill: unseen ? ink.farUnseen : ink.farCoat },
    ...(cues.hackles === 'raised' ? [{ d: hacklesPath(hipX, hipY, chestX, chestY), fill: ink.accent }] : []),
    ...(cues.tail === 'wrapped' ? [body, tail] : [tail, body]),
    ...placedHead(pose, cues, anatomy),
  ];
}
