import type { Sql } from '../db';
import { XP } from './xp';

/** Call last in the transaction that saves the deed, and only if it was really saved. */
export async function reward(sql: Sql, dogId: string, deed: keyof typeof XP) {
  await sql.run('UPDATE dogs SET xp = xp + ? WHERE id = ?', XP[deed], dogId);
}
