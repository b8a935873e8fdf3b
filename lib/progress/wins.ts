import { onRecordsChanged, read, type Sql } from '../db';
import type { BadgeId } from './badges';
import { levelOf } from './xp';

type Claim = { dogId: string } & ({ badge: BadgeId } | { level: number });
export type Win = Claim & { name: string };

const claims: Claim[] = [];

/** Made inside a transaction, which may yet roll back. */
export const claimWin = (claim: Claim) => void claims.push(claim);

/** Null for a claim that was never stored. */
async function confirmClaim(sql: Sql, claim: Claim): Promise<Win | null> {
  const dog = await sql.get<{ name: string; xp: number }>(
    'SELECT name, xp FROM dogs WHERE id = ?',
    claim.dogId,
  );
  if (!dog) return null;
  const stored =
    'badge' in claim
      ? await sql.get('SELECT 1 FROM achievements WHERE id = ? AND unlockedAt IS NOT NULL', claim.badge)
      : levelOf(dog.xp).level >= claim.level;
  return stored ? { ...claim, name: dog.name } : null;
}

/** Reports each badge and level that a deed earns from now on, once it is stored. Returns the way to stop. */
export function followWins(listener: (win: Win) => void) {
  claims.length = 0;
  return onRecordsChanged(async () => {
    // A retried save claims the same win again.
    const distinct = new Map(claims.splice(0).map((claim) => [JSON.stringify(claim), claim]));
    for (const claim of distinct.values()) {
      // A failed read costs the message only: the win itself is safe.
      const win = await read((sql) => confirmClaim(sql, claim)).catch(() => null);
      if (win) listener(win);
    }
  });
}
