import { MOODS } from '../body/vocabulary.ts';

export const LOGGED_MOODS = [...MOODS, 'tired'] as const;
export type LoggedMood = (typeof LOGGED_MOODS)[number];
export type MoodCounts = Record<LoggedMood, number>;

export const sumOf = <Item>(items: Item[], valueOf: (item: Item) => number | null | undefined) =>
  items.reduce((sum, item) => sum + (valueOf(item) ?? 0), 0);

/** The moods logged on these days, commonest first. `leading` is left out when two tie for first. */
export function tallyMoods(days: { moods: MoodCounts | null }[]) {
  const ranked = LOGGED_MOODS.map((mood) => ({ mood, count: sumOf(days, (day) => day.moods?.[mood]) }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
  const [first, second] = ranked;
  return {
    ranked,
    total: sumOf(ranked, ({ count }) => count),
    leading: first?.count === second?.count ? undefined : first,
  };
}
