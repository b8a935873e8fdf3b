import { latestMood, listDiary } from '@/lib/diary/records';
import { useRecords } from './useRecords';

export const useDiary = (dogId: string) => useRecords(['diary', dogId], () => listDiary(dogId));
export const useLatestMood = (dogId: string) => useRecords(['mood', dogId], () => latestMood(dogId));
