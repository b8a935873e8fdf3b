import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { PAGE_SIZE } from '@/lib/chat/records';

/** The newest page of messages or conversations, and one more with each `showMore`. It is null at the end. */
export function useChatPages<Row>(key: unknown[], load: (count: number) => Promise<Row[]>) {
  const [count, setCount] = useState(PAGE_SIZE);
  const { data } = useQuery({
    queryKey: [...key, count],
    queryFn: () => load(count + 1),
    placeholderData: keepPreviousData,
  });
  return {
    rows: data?.slice(0, count),
    showMore: data && data.length > count ? () => setCount(count + PAGE_SIZE) : null,
  };
}
