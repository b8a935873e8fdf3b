import { useInfiniteQuery } from '@tanstack/react-query';

/** A long list, loaded a page at a time from its last row. `rows` is undefined while the first page loads. */
export function useRecordPages<Row>(key: unknown[], pageSize: number, load: (after?: Row) => Promise<Row[]>) {
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => load(pageParam as Row | undefined),
    initialPageParam: undefined as Row | undefined,
    getNextPageParam: (page: Row[]) => page[pageSize - 1],
  });
  return { rows: data?.pages.flat(), loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()) };
}
