import type { Mood } from '@shared/body/vocabulary';
import { CLEAR_CONFIDENCE, type Situation } from '@shared/contracts/result';
import type { Source } from '../backend/source';
import type { DiaryMood } from '../diary/entry';

export type ScanResult = Mood | 'playful' | 'hungry' | 'attention';

/** What a scan found. `cues` holds its evidence, whose shape depends on the kind. */
export interface Finding<Cues = unknown> {
  kind: 'body' | 'bark';
  result: ScanResult;
  confidence: number;
  explanation: string;
  tip: string;
  source: Source | 'guided';
  situation: Situation | null;
  cues: Cues;
  pitchHz: number | null;
  durationMs: number | null;
}

export interface Scan<Cues = unknown> extends Finding<Cues> {
  id: string;
  dogId: string;
  createdAt: number;
}

export const isClear = ({ confidence }: { confidence: number }) => confidence >= CLEAR_CONFIDENCE;

/** An unclear scan has no diary mood, which keeps it out of today's mood, trends and insights. */
export function moodOfScan(scan: Finding): DiaryMood | null {
  if (!isClear(scan) || scan.result === 'hungry' || scan.result === 'attention') return null;
  return scan.result === 'playful' ? 'happy' : scan.result;
}
