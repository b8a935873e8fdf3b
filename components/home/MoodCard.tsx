import { format } from 'date-fns/format';
import { useLatestMood } from '@/hooks/useDiary';
import { t } from '@/i18n';
import { clockTime, dayOf } from '@/lib/days';
import type { Dog } from '@/lib/dogs/profile';
import { useToday } from '@/stores/today';
import { MOOD_LOOKS } from '../scans/MoodTag';
import { DogFigure } from '../ui/figure/DogFigure';
import { Column, Row } from '../ui/Layout';
import { Panel, PanelHeading } from '../ui/Panel';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

export function MoodCard({ dog }: { dog: Dog }) {
  const entry = useLatestMood(dog.id);
  const today = useToday();
  if (entry === undefined) return <Skeleton heights={[126]} />;
  const earlier = entry && dayOf(entry.createdAt) !== today;
  return (
    <Panel>
      <Row>
        <Column grow gap="none">
          <PanelHeading label={t(earlier ? 'home.lastMood' : 'home.todaysMood')} />
          {entry?.mood ? (
            <>
              <Text variant="title">{t(`common.moods.${entry.mood}`)}</Text>
              <Text variant="figure">
                {earlier ? format(entry.createdAt, 'd MMM') : clockTime(entry.createdAt)}
              </Text>
            </>
          ) : (
            <Text>{t('home.noMood')}</Text>
          )}
        </Column>
        <DogFigure cues={MOOD_LOOKS[entry?.mood ?? 'unclear'].pose} anatomy={dog} width={120} />
      </Row>
    </Panel>
  );
}
