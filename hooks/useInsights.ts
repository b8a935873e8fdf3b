import { insightReadiness } from '@/lib/insights/generate';
import { INSIGHTS_PAGE, listInsights } from '@/lib/insights/records';
import type { Insight } from '@/lib/insights/insight';
import { useRecordPages } from './useRecordPages';
import { useRecords } from './useRecords';

export function useInsights(dogId: string) {
  const readiness = useRecords(['insight-readiness', dogId], () => insightReadiness(dogId));
  const pages = useRecordPages<Insight>(['insights', dogId], INSIGHTS_PAGE, (after) =>
    listInsights(dogId, after),
  );
  return { readiness, ...pages };
}
