export const XP = { scan: 10, walk: 20, health: 5, note: 5 } as const;
export type Deed = keyof typeof XP;

const XP_PER_SQUARED_LEVEL = 50;

/** The level, the XP at which the next begins, and how far along the way that is. */
export function levelOf(xp: number) {
  const level = Math.floor(Math.sqrt(xp / XP_PER_SQUARED_LEVEL)) + 1;
  const startsAt = XP_PER_SQUARED_LEVEL * (level - 1) ** 2;
  const nextAt = XP_PER_SQUARED_LEVEL * level ** 2;
  return { level, nextAt, share: (xp - startsAt) / (nextAt - startsAt) };
}
