import type { Sql } from '../db';
import { badgeStates } from './badges';
import { claimWin } from './wins';
import { type Deed, levelOf, XP } from './xp';

/** Call last in the transaction that saves the deed, and only if it was really saved. */
export async function reward(sql: Sql, dogId: string, deed: Deed) {
  await sql.run('UPDATE dogs SET xp = xp + ? WHERE id = ?', XP[deed], dogId);
  const xp = (await sql.get<{ xp: number }>('SELECT xp FROM dogs WHERE id = ?', dogId))?.xp ?? 0;
  const { level } = levelOf(xp);
  if (level > levelOf(xp - XP[deed]).level) claimWin({ dogId, level });

  for (const { id, measure, goal, unlockedAt } of await badgeStates(sql)) {
    if (unlockedAt !== null || (measure.deed ?? deed) !== deed) continue;
    if ((await measure.take(sql, goal)) < goal) continue;
    await sql.run('INSERT OR REPLACE INTO achievements (id, unlockedAt) VALUES (?, ?)', id, Date.now());
    claimWin({ dogId, badge: id });
  }
}
