import { FlatList } from 'react-native';
import { useActiveDog } from '@/hooks/useDogs';
import { useInsights } from '@/hooks/useInsights';
import { useRecords } from '@/hooks/useRecords';
import { moodHistory } from '@/lib/insights/moods';
import { Column } from '../ui/Layout';
import { scrollProps } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { InsightCard } from './InsightCard';
import { MoodPanel } from './MoodPanel';
import { NextInsight } from './NextInsight';

export function InsightsPane() {
  const dog = useActiveDog();
  const history = useRecords(['mood-history', dog.id], () => moodHistory(dog.id));
  const { readiness, rows, loadMore } = useInsights(dog.id);
  const next = readiness && <NextInsight dogId={dog.id} {...readiness} />;
  // During the wait this week's card comes first, so a new one appears where Generate was.
  const waiting = Boolean(readiness?.nextOn);
  const header = history && next && (
    <Column>
      <MoodPanel dog={dog} history={history} />
      {!waiting && next}
    </Column>
  );
  return (
    <FlatList
      {...scrollProps}
      data={header && rows}
      initialNumToRender={2}
      onEndReached={loadMore}
      ListHeaderComponent={header ?? <Skeleton heights={[360, 170]} />}
      renderItem={({ item, index }) => (
        <Column>
          <InsightCard insight={item} />
          {waiting && index === 0 && next}
        </Column>
      )}
    />
  );
}
