import { randomUUID } from 'expo-crypto';
import { read, type Sql, write } from '../db';
import type { TrainingSession } from './session';

export const SESSIONS_PAGE = 20;

const findOpen = (sql: Sql, dogId: string) =>
  sql.get<TrainingSession>(
    'SELECT * FROM training_sessions WHERE dogId = ? AND endedAt IS NULL ORDER BY startedAt DESC LIMIT 1',
    dogId,
  );

export const openSession = (dogId: string) => read((sql) => findOpen(sql, dogId));

/** Stores one click, and returns its session. The first click opens one. */
export const addClick = (dogId: string) =>
  write(
    async (sql): Promise<TrainingSession> => {
      const open = await findOpen(sql, dogId);
      if (open) {
        await sql.run('UPDATE training_sessions SET clicks = clicks + 1 WHERE id = ?', open.id);
        return { ...open, clicks: open.clicks + 1 };
      }
      const session = { id: randomUUID(), dogId, clicks: 1, cue: null, startedAt: Date.now(), endedAt: null };
      await sql.insert('training_sessions', session);
      return session;
    },
    { quiet: true },
  );

/** False when it had ended already. */
export const endSession = (id: string, cue: string | null) =>
  write(async (sql) => {
    const update =
      'UPDATE training_sessions SET cue = ?, endedAt = max(?, startedAt) WHERE id = ? AND endedAt IS NULL';
    return (await sql.run(update, cue, Date.now(), id)) > 0;
  });

export const deleteSession = (id: string) =>
  write((sql) => sql.run('DELETE FROM training_sessions WHERE id = ?', id));

export const pastSessions = (dogId: string, limit: number) =>
  read((sql) =>
    sql.all<TrainingSession>(
      'SELECT * FROM training_sessions WHERE dogId = ? AND endedAt IS NOT NULL ORDER BY startedAt DESC LIMIT ?',
      dogId,
      limit,
    ),
  );
