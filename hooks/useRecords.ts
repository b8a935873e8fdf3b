import { QueryClient, useQuery } from '@tanstack/react-query';
import { onRecordsChanged } from '@/lib/db';
import { useToday } from '@/stores/today';

/** Queries read the phone's own database, so they ignore the network and go stale only on a change. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: Infinity,
      retry: false,
      // With nothing to show, a failed read goes to the nearest error boundary.
      throwOnError: (_error, query) => query.state.data === undefined,
    },
  },
});

async function refresh() {
  // A first read that is still under way may have missed the change.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}
onRecordsChanged(refresh);
useToday.subscribe(refresh);

/** Undefined while loading. It loads again after every write, and when the day turns. */
export const useRecords = <T>(key: unknown[], load: () => Promise<T>) =>
  useQuery({ queryKey: key, queryFn: () => load() }).data;

export const forgetFailedReads = () =>
  queryClient.removeQueries({ predicate: ({ state }) => state.data === undefined });
