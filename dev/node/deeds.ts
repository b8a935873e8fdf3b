// The least that counts as each deed, for tests and benchmarks that need many of them.
import { randomUUID } from 'node:crypto';
import type { Sql } from '@/lib/db';
import { addLinkedEntry } from '@/lib/diary/entry';
import type { Deed } from '@/lib/progress/xp';
import { observe, TYPICAL_CUES } from '@shared/body/observation';
import { readBody } from '@shared/body/reading';

const WALK_S = 1800;
const { confidence, explanation, tip, cues, flags, anatomy } = readBody(observe(TYPICAL_CUES.happy));
const evidence = JSON.stringify({ cues, flags, anatomy, corrected: [] });
const scan = {
  kind: 'body',
  result: 'happy',
  source: 'guided',
  confidence,
  explanation,
  tip,
  cues: evidence,
};

/** None of these gives its reward. */
export const insertDeed: Record<Deed, (sql: Sql, dogId: string, at: number) => Promise<unknown>> = {
  async scan(sql, dogId, createdAt) {
    const id = randomUUID();
    await sql.insert('scans', { id, dogId, createdAt, ...scan });
    await addLinkedEntry(sql, { dogId, type: 'scan', refId: id, mood: 'happy', createdAt });
  },
  async walk(sql, dogId, endedAt) {
    const id = randomUUID();
    const times = { startedAt: endedAt - WALK_S * 1000, endedAt, durationS: WALK_S, movingS: WALK_S };
    await sql.insert('walks', {
      id,
      dogId,
      ...times,
      status: 'completed',
      distanceM: 2000,
      mood: 'tired',
      routePolyline: '',
    });
    await addLinkedEntry(sql, { dogId, type: 'walk', refId: id, mood: 'tired', createdAt: endedAt });
  },
  health: (sql, dogId, at) =>
    sql.insert('health_entries', { id: randomUUID(), dogId, type: 'water', ml: 250, at, updatedAt: at }),
  note: (sql, dogId, at) =>
    sql.insert('diary_entries', {
      id: randomUUID(),
      dogId,
      type: 'note',
      text: 'Slept well.',
      createdAt: at,
      updatedAt: at,
    }),
};
