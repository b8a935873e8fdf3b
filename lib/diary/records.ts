import { read } from '../db';
import type { Scan } from '../scans/scan';
import type { DiaryEntry } from './entry';

export type DiaryRow = DiaryEntry & {
  [Field in 'kind' | 'result' | 'confidence' | 'explanation']: Scan[Field] | null;
};

const ROWS = `SELECT e.*, s.kind, s.result, s.confidence, s.explanation
  FROM diary_entries e LEFT JOIN scans s ON s.id = e.refId WHERE e.dogId = ?`;

export const listDiary = (dogId: string) =>
  read((sql) => sql.all<DiaryRow>(`${ROWS} ORDER BY e.createdAt DESC`, dogId));

export const latestMood = (dogId: string) =>
  read((sql) => sql.get<DiaryRow>(`${ROWS} AND e.mood IS NOT NULL ORDER BY e.createdAt DESC LIMIT 1`, dogId));
