import type { DiaryEntry } from '@/lib/diary/entry';
import { diaryPage, type DiaryRow, latestMood, PAGE_SIZE } from '@/lib/diary/records';
import { useRecordPages } from './useRecordPages';
import { useRecords } from './useRecords';

/** Entries of one type, or of all. */
export const useDiary = (dogId: string, type: DiaryEntry['type'] | null) =>
  useRecordPages<DiaryRow>(['diary', dogId, type], PAGE_SIZE, (after) => diaryPage(dogId, type, after));

export const useLatestMood = (dogId: string) => useRecords(['mood', dogId], () => latestMood(dogId));
