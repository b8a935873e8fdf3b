export interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  transform?: string;
}

type Joint = [x: number, y: number, radius: number];

const round = (value: number) => Math.round(value * 10) / 10;

export const disc = (x: number, y: number, r: number) =>
  `M${round(x - r)} ${round(y)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

/** The band that joins two discs along their tangents. It winds as `disc` does, so overlaps stay filled. */
function band([x1, y1, r1]: Joint, [x2, y2, r2]: Joint): string {
  const length = Math.hypot(x2 - x1, y2 - y1);
  if (length <= Math.abs(r1 - r2)) return '';
  const heading = Math.atan2(y2 - y1, x2 - x1);
  const spread = Math.acos((r1 - r2) / length);
  const at = (x: number, y: number, r: number, side: number) =>
    `${round(x + r * Math.cos(heading + side * spread))} ${round(y + r * Math.sin(heading + side * spread))}`;
  return `M${at(x1, y1, r1, 1)}L${at(x2, y2, r2, 1)}L${at(x2, y2, r2, -1)}L${at(x1, y1, r1, -1)}Z`;
}

/** Tapered capsules through x, y pairs, with one radius for each pair. */
export function limb(points: number[], radii: number[]): string {
  const joints = radii.map((r, index): Joint => [
    points[2 * index] ?? 0,
    points[2 * index + 1] ?? 0,
    round(r),
  ]);
  return joints.map((joint, index) => disc(...joint) + band(joints[index - 1] ?? joint, joint)).join('');
}
