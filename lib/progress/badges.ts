import type { Sql } from '../db';
import { walkStreak } from './streak';
import { type Deed, levelOf } from './xp';

interface Measure {
  /** The deed that can raise it. Without one, any deed can. */
  deed?: Deed;
  take(sql: Sql, goal: number): Promise<number>;
}

/** Counts over every dog and stops at the goal, so a long history costs nothing more. */
const countOf = (deed: Deed, table: string, condition = 'TRUE'): Measure => ({
  deed,
  take: async (sql, goal) =>
    (
      await sql.all(
        `SELECT 1 FROM ${table} WHERE dogId IN (SELECT id FROM dogs) AND ${condition} LIMIT ?`,
        goal,
      )
    ).length,
});

const scans = countOf('scan', 'scans');
const barks = countOf('scan', 'scans', `kind = 'bark'`);
const walks = countOf('walk', 'walks', `status = 'completed'`);
const healthEntries = countOf('health', 'health_entries');
const notes = countOf('note', 'diary_entries', `type = 'note'`);

const bestStreak: Measure = {
  deed: 'walk',
  async take(sql) {
    let best = 0;
    for (const { id } of await sql.all<{ id: string }>('SELECT id FROM dogs'))
      best = Math.max(best, (await walkStreak(sql, id)).days);
    return best;
  },
};

const bestLevel: Measure = {
  take: async (sql) =>
    levelOf((await sql.get<{ xp: number | null }>('SELECT max(xp) AS xp FROM dogs'))?.xp ?? 0).level,
};

/** In the order shown. Ids are stored and exported, so they never change. */
const BADGES = [
  { id: 'first_scan', measure: scans, goal: 1 },
  { id: 'first_bark', measure: barks, goal: 1 },
  { id: 'first_walk', measure: walks, goal: 1 },
  { id: 'first_health', measure: healthEntries, goal: 1 },
  { id: 'notes_5', measure: notes, goal: 5 },
  { id: 'streak_7', measure: bestStreak, goal: 7 },
  { id: 'scans_10', measure: scans, goal: 10 },
  { id: 'walks_20', measure: walks, goal: 20 },
  { id: 'health_30', measure: healthEntries, goal: 30 },
  { id: 'level_5', measure: bestLevel, goal: 5 },
  { id: 'scans_50', measure: scans, goal: 50 },
  { id: 'streak_30', measure: bestStreak, goal: 30 },
] as const;
export type BadgeId = (typeof BADGES)[number]['id'];

/** Every badge, with the moment it was unlocked or null. */
export async function badgeStates(sql: Sql) {
  const rows = await sql.all<{ id: string; unlockedAt: number | null }>('SELECT * FROM achievements');
  return BADGES.map((badge) => ({
    ...badge,
    unlockedAt: rows.find(({ id }) => id === badge.id)?.unlockedAt ?? null,
  }));
}
