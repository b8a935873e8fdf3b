import { currentStreak, listBadges, newestBadge } from '@/lib/progress/records';
import { useRecords } from './useRecords';

export const useBadges = () => useRecords(['badges'], listBadges);
export const useNewestBadge = () => useRecords(['newestBadge'], newestBadge);
export const useStreak = (dogId: string) => useRecords(['streak', dogId], () => currentStreak(dogId));
