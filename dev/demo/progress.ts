import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Records } from '@/lib/backup/rows';
import type { BadgeId } from '@/lib/progress/badges';
import { levelOf, XP } from '@/lib/progress/xp';

const inOrder = (moments: number[]) => [...moments].sort((a, b) => a - b);

/** A dog's XP after each of its deeds. */
export function xpHistory({ diary_entries, health_entries }: Records, dogId: string) {
  let xp = 0;
  return [
    ...diary_entries.map((entry) => ({ dogId: entry.dogId, at: entry.createdAt, gain: XP[entry.type] })),
    ...health_entries.map((entry) => ({ dogId: entry.dogId, at: entry.at, gain: XP.health })),
  ]
    .filter((deed) => deed.dogId === dogId)
    .sort((a, b) => a.at - b.at)
    .map(({ at, gain }) => ({ at, xp: (xp += gain) }));
}

/** The walks that made a streak this long. A sample dog walks once a day at most. */
function streakEnds({ dogs, walks }: Records, days: number) {
  return dogs.flatMap(({ id }) => {
    const ends = walks.filter(({ dogId }) => dogId === id).map(({ endedAt }) => Number(endedAt));
    return ends.filter(
      (end, index) => differenceInCalendarDays(end, ends[index - days + 1] ?? 0) === days - 1,
    );
  });
}

/** Each badge that the records have earned, dated by the deed that earned it. */
export function earnedBadges(records: Records): Records['achievements'] {
  const made = (rows: { createdAt: number }[]) => inOrder(rows.map(({ createdAt }) => createdAt));
  const entered = (type: string) => made(records.diary_entries.filter((entry) => entry.type === type));
  const [scans, walks] = [entered('scan'), entered('walk')];
  const health = inOrder(records.health_entries.map(({ at }) => at));
  const atLevel5 = records.dogs.flatMap(
    ({ id }) => xpHistory(records, id).find(({ xp }) => levelOf(xp).level >= 5)?.at ?? [],
  );
  const moments: Record<BadgeId, number | undefined> = {
    first_scan: scans[0],
    first_bark: made(records.scans.filter(({ kind }) => kind === 'bark'))[0],
    first_walk: walks[0],
    first_health: health[0],
    notes_5: entered('note')[4],
    streak_7: inOrder(streakEnds(records, 7))[0],
    scans_10: scans[9],
    walks_20: walks[19],
    health_30: health[29],
    level_5: inOrder(atLevel5)[0],
    scans_50: scans[49],
    streak_30: inOrder(streakEnds(records, 30))[0],
  };
  return Object.entries(moments).flatMap(([id, unlockedAt]) => (unlockedAt ? { id, unlockedAt } : []));
}
