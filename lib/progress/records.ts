import { read } from '../db';
import { type BadgeId, badgeStates } from './badges';
import { walkStreak } from './streak';

export interface Badge {
  id: BadgeId;
  goal: number;
  /** From 0 to the goal. */
  progress: number;
  unlockedAt: number | null;
}

export const listBadges = () =>
  read(async (sql) => {
    const badges: Badge[] = [];
    for (const { measure, ...badge } of await badgeStates(sql)) {
      const reached = badge.unlockedAt === null ? await measure.take(sql, badge.goal) : badge.goal;
      badges.push({ ...badge, progress: Math.min(reached, badge.goal) });
    }
    return badges;
  });

/** Of two that were unlocked together, the harder one. */
export async function newestBadge(): Promise<BadgeId | null> {
  const unlocked = (await read(badgeStates)).filter(({ unlockedAt }) => unlockedAt !== null);
  return unlocked.sort((a, b) => Number(a.unlockedAt) - Number(b.unlockedAt)).at(-1)?.id ?? null;
}

export const currentStreak = (dogId: string) => read((sql) => walkStreak(sql, dogId));
