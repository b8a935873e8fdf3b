import { CLEAR_CONFIDENCE } from '@shared/contracts/result';
import { read, write } from '../db';
import { addLinkedEntry } from '../diary/entry';
import { reward } from '../progress/reward';
import { spend } from '../usage/records';
import { moodOfScan, type Scan } from './scan';

const COMPARED_SCANS = 10;

/** The scan, its diary entry and its XP are written together, once. False when it was already saved. */
export const saveScan = (scan: Scan, { alreadySpent }: { alreadySpent: boolean }) =>
  write(async (sql) => {
    const { id, dogId, createdAt } = scan;
    if (!(await sql.insert('scans', { ...scan, cues: JSON.stringify(scan.cues) }))) return false;
    await addLinkedEntry(sql, { dogId, type: 'scan', refId: id, mood: moodOfScan(scan), createdAt });
    if (!alreadySpent) await spend(sql, 'scans');
    await reward(sql, dogId, 'scan');
    return true;
  });

export const spendScan = () => write((sql) => spend(sql, 'scans'));

export async function getScan(id: string): Promise<Scan | null> {
  const row = await read((sql) => sql.get<Scan<string | null>>('SELECT * FROM scans WHERE id = ?', id));
  return row && { ...row, cues: JSON.parse(row.cues ?? 'null') };
}

export const deleteScan = (id: string) => write((sql) => sql.run('DELETE FROM scans WHERE id = ?', id));

/** This dog's clear scans of the same kind that came just before, newest first. */
export const scansBefore = ({ dogId, kind, createdAt }: Scan) =>
  read((sql) =>
    sql.all<Pick<Scan, 'result'>>(
      `SELECT result FROM scans WHERE dogId = ? AND createdAt < ? AND kind = ? AND confidence >= ?
       ORDER BY createdAt DESC LIMIT ?`,
      dogId,
      createdAt,
      kind,
      CLEAR_CONFIDENCE,
      COMPARED_SCANS,
    ),
  );
