import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { FlatList } from 'react-native';
import { useDiary } from '@/hooks/useDiary';
import { useActiveDog } from '@/hooks/useDogs';
import { t } from '@/i18n';
import { MoodTag } from '../scans/MoodTag';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Layout';
import { PressablePanel } from '../ui/Panel';
import { scrollProps } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

export function DiaryPane() {
  const entries = useDiary(useActiveDog().id);
  const empty = (
    <EmptyState title={t('diary.empty.title')} message={t('diary.empty.message')}>
      <Button label={t('diary.empty.action')} onPress={() => router.navigate('/translate?section=body')} />
    </EmptyState>
  );
  return (
    <FlatList
      {...scrollProps}
      data={entries}
      ListEmptyComponent={entries ? empty : <Skeleton heights={[110, 110]} />}
      renderItem={({ item }) => (
        <PressablePanel onPress={() => router.push(`/scan/${item.refId}`)}>
          <Row spread>
            <Text variant="capitals">{t(`scans.kinds.${item.kind ?? 'body'}`)}</Text>
            <Text variant="figure">{format(item.createdAt, 'd MMM, HH:mm')}</Text>
            <MoodTag mood={item.mood ?? 'unclear'} />
          </Row>
          <Text>{item.explanation}</Text>
        </PressablePanel>
      )}
    />
  );
}
