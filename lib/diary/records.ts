import { evidenceSchema, type Flags } from '@shared/contracts/evidence';
import { read, write } from '../db';
import type { SqlValue } from '../db/sql';
import { reward } from '../progress/reward';
import type { Scan } from '../scans/scan';
import type { DiaryEntry } from './entry';
import { type Note, noteSchema } from './note';

export const PAGE_SIZE = 30;

/** An entry, with what its row shows of the scan or the walk behind it. */
export interface DiaryRow extends DiaryEntry {
  scan: (Pick<Scan, 'kind' | 'result' | 'confidence' | 'explanation' | 'source'> & { flags?: Flags }) | null;
  walk: { distanceM: number; movingS: number } | null;
}

/** Entries can share a moment, so the id completes a place in the diary. */
type DiaryCursor = Pick<DiaryEntry, 'createdAt' | 'id'>;

type Joined = DiaryEntry &
  Omit<NonNullable<DiaryRow['scan']>, 'flags'> &
  NonNullable<DiaryRow['walk']> & { flags: string | null };

function toRow({
  kind,
  result,
  confidence,
  explanation,
  source,
  flags,
  distanceM,
  movingS,
  ...entry
}: Joined): DiaryRow {
  const raised = flags ? evidenceSchema.shape.flags.safeParse(JSON.parse(flags)).data : undefined;
  return {
    ...entry,
    scan: entry.type === 'scan' ? { kind, result, confidence, explanation, source, flags: raised } : null,
    walk: entry.type === 'walk' ? { distanceM, movingS } : null,
  };
}

async function selectRows(dogId: string, clauses: string, ...values: SqlValue[]) {
  const rows = await read((sql) =>
    sql.all<Joined>(
      `SELECT e.*, s.kind, s.result, s.confidence, s.explanation, s.source, s.cues -> '$.flags' AS flags,
         w.distanceM, w.movingS
       FROM diary_entries e LEFT JOIN scans s ON s.id = e.refId LEFT JOIN walks w ON w.id = e.refId
       WHERE e.dogId = ? ${clauses}`,
      dogId,
      ...values,
    ),
  );
  return rows.map(toRow);
}

/** Newest first, from just after `after`. An index finds the place, so every page costs the same. */
export const diaryPage = (dogId: string, type: DiaryEntry['type'] | null, after?: DiaryCursor) =>
  selectRows(
    dogId,
    `${type ? 'AND e.type = ?' : ''} ${after ? 'AND (e.createdAt, e.id) < (?, ?)' : ''}
     ORDER BY e.createdAt DESC, e.id DESC LIMIT ${PAGE_SIZE}`,
    ...(type ? [type] : []),
    ...(after ? [after.createdAt, after.id] : []),
  );

export const latestMood = async (dogId: string) =>
  (await selectRows(dogId, 'AND e.mood IS NOT NULL ORDER BY e.createdAt DESC LIMIT 1'))[0] ?? null;

/** A new note earns XP, once. An edited one keeps its place in the diary. */
export function saveNote(id: string, dogId: string, draft: Note) {
  const { text, mood } = noteSchema.parse(draft);
  const now = Date.now();
  return write(async (sql) => {
    const entry = { id, dogId, type: 'note', text, mood, createdAt: now, updatedAt: now };
    if (await sql.insert('diary_entries', entry)) return reward(sql, dogId, 'note');
    await sql.run(
      `UPDATE diary_entries SET text = ?, mood = ?, updatedAt = ? WHERE id = ? AND type = 'note'`,
      text,
      mood,
      now,
      id,
    );
  });
}

export const deleteNote = (id: string) =>
  write((sql) => sql.run(`DELETE FROM diary_entries WHERE id = ? AND type = 'note'`, id));
