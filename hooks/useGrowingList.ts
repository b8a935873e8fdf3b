import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

/** The newest page of a short list, and one more with each `showMore`. It is null at the end. */
export function useGrowingList<Row>(
  key: unknown[],
  pageSize: number,
  load: (count: number) => Promise<Row[]>,
) {
  const [count, setCount] = useState(pageSize);
  const { data } = useQuery({
    queryKey: [...key, count],
    queryFn: () => load(count + 1),
    placeholderData: keepPreviousData,
  });
  return {
    rows: data?.slice(0, count),
    showMore: data && data.length > count ? () => setCount(count + pageSize) : null,
  };
}
