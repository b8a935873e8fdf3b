import { read, type Sql, write } from '../db';
import { reward } from '../progress/reward';
import { type HealthEntry, healthEntrySchema, type HealthType } from './entry';

export const HISTORY_PAGE = 40;
const SEARCHED_FOR_REPEATS = 30;

/** Adds an entry with its XP, or replaces the one with this id and earns nothing. */
export function saveHealthEntry(draft: Pick<HealthEntry, 'id' | 'dogId' | 'type' | 'at'>) {
  const entry = healthEntrySchema.parse({ ...draft, updatedAt: Date.now() });
  return write(async (sql) => {
    const replaced = await sql.run('DELETE FROM health_entries WHERE id = ?', entry.id);
    await sql.insert('health_entries', entry);
    if (!replaced) await reward(sql, entry.dogId, 'health');
  });
}

export const deleteHealthEntry = (id: string) =>
  write((sql) => sql.run('DELETE FROM health_entries WHERE id = ?', id));

/** A page of history, newest first. */
export const listHealth = (dogId: string, type: HealthType | null, after?: HealthEntry) =>
  read((sql) =>
    sql.all<HealthEntry>(
      `SELECT * FROM health_entries WHERE dogId = ? ${type ? 'AND type = ?' : ''} AND (at, id) < (?, ?)
       ORDER BY at DESC, id DESC LIMIT ${HISTORY_PAGE}`,
      dogId,
      ...(type ? [type] : []),
      after?.at ?? Number.MAX_SAFE_INTEGER,
      after?.id ?? '',
    ),
  );

/** "Kennel cough" and "kennel-cough" are one vaccine. */
export const nameKey = (name: string) =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s-]+/g, '');

function firstOfEach<Entry>(entries: Entry[], keyOf: (entry: Entry) => string) {
  const firsts = new Map<string, Entry>();
  for (const entry of entries) if (!firsts.has(keyOf(entry))) firsts.set(keyOf(entry), entry);
  return [...firsts.values()];
}

type Named = 'medication' | 'vaccine';

/** The newest entry for each medicine or vaccine, newest first. */
export async function newestByName(sql: Sql, dogId: string, type: Named) {
  const entries = await sql.all<HealthEntry<Named>>(
    `SELECT e.* FROM (
       SELECT dogId, type, name, max(at) AS at FROM health_entries
       WHERE dogId = ? AND type = ? AND name IS NOT NULL GROUP BY name
     ) CROSS JOIN health_entries e USING (dogId, type, name, at) ORDER BY e.at DESC, e.updatedAt DESC`,
    dogId,
    type,
  );
  return firstOfEach(entries, ({ name }) => nameKey(name));
}

/** The different things lately logged under a type, newest first. */
export const recentEntries = (dogId: string, type: HealthType) =>
  read(async (sql): Promise<HealthEntry[]> => {
    if (type === 'medication' || type === 'vaccine') return newestByName(sql, dogId, type);
    const entries = await sql.all<HealthEntry>(
      'SELECT * FROM health_entries WHERE dogId = ? AND type = ? ORDER BY at DESC LIMIT ?',
      dogId,
      type,
      SEARCHED_FOR_REPEATS,
    );
    // Weights all share one key, since only the last is worth offering.
    return firstOfEach(entries, ({ food, grams, ml }) => [nameKey(food ?? ''), grams, ml].join());
  });
