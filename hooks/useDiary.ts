import { useInfiniteQuery } from '@tanstack/react-query';
import type { DiaryEntry } from '@/lib/diary/entry';
import { type DiaryCursor, diaryPage, latestMood, PAGE_SIZE } from '@/lib/diary/records';
import { useRecords } from './useRecords';

/** The pages read so far, of one type or of all. `entries` is undefined while the first one loads. */
export function useDiary(dogId: string, type: DiaryEntry['type'] | null) {
  const { data, hasNextPage, isRefetching, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey: ['diary', dogId, type],
    queryFn: ({ pageParam }) => diaryPage(dogId, type, pageParam),
    initialPageParam: null as DiaryCursor | null,
    getNextPageParam: (page) => page[PAGE_SIZE - 1],
  });
  return {
    entries: data?.pages.flat(),
    hasMore: hasNextPage,
    async loadMore() {
      // Cancelling the refresh after a save would leave the list without that change.
      if (isRefetching) await refetch({ cancelRefetch: false });
      await fetchNextPage({ cancelRefetch: false });
    },
  };
}

export const useLatestMood = (dogId: string) => useRecords(['mood', dogId], () => latestMood(dogId));
