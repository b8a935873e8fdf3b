import { randomUUID } from 'expo-crypto';
import { MOODS } from '@shared/body/vocabulary';
import type { Sql } from '../db';

export const DIARY_MOODS = [...MOODS, 'tired'] as const;
export type DiaryMood = (typeof DIARY_MOODS)[number];

export interface DiaryEntry {
  id: string;
  dogId: string;
  type: 'scan' | 'note' | 'walk';
  refId: string | null;
  text: string | null;
  mood: DiaryMood | null;
  createdAt: number;
  updatedAt: number;
}

/** The entry for a scan or a walk. Deleting that record deletes the entry. */
export const addLinkedEntry = (sql: Sql, entry: Omit<DiaryEntry, 'id' | 'text' | 'updatedAt'>) =>
  sql.insert('diary_entries', { id: randomUUID(), ...entry, updatedAt: entry.createdAt });
