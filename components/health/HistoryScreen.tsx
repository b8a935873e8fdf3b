import { useState } from 'react';
import { FlatList } from 'react-native';
import { goBack } from '@/hooks/navigation';
import { useActiveDog } from '@/hooks/useDogs';
import { useOpenEntry } from '@/hooks/useHealth';
import { useRecordPages } from '@/hooks/useRecordPages';
import { t } from '@/i18n';
import { HEALTH_TYPES, type HealthEntry, type HealthType } from '@/lib/health/entry';
import { HISTORY_PAGE, listHealth } from '@/lib/health/records';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { RowsPanel } from '../ui/Panel';
import { PillChoice } from '../ui/Pill';
import { Screen, scrollProps } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';

export function HistoryScreen() {
  const dog = useActiveDog();
  const [type, setType] = useState<HealthType | null>(null);
  const { open, add, edit } = useOpenEntry(dog.id);
  const { rows, loadMore } = useRecordPages<HealthEntry>(
    ['health-history', dog.id, type],
    HISTORY_PAGE,
    (after) => listHealth(dog.id, type, after),
  );

  const filter = (
    <PillChoice
      label={t('health.history.filter')}
      choices={[
        { value: null, label: t('health.history.everything') },
        ...HEALTH_TYPES.map((value) => ({ value, label: t(`health.types.${value}`) })),
      ]}
      value={type}
      onChange={setType}
    />
  );
  const empty = (
    <EmptyState title={t('health.history.empty')} message={t('health.history.emptyHint', { name: dog.name })}>
      <Button label={t(`health.add.${type ?? 'meal'}`)} onPress={() => add(type ?? 'meal')} />
    </EmptyState>
  );

  return (
    <Screen title={t('health.history.title')} onBack={goBack} scroll={false}>
      <FlatList
        {...scrollProps}
        data={rows}
        onEndReached={loadMore}
        ListHeaderComponent={filter}
        ListEmptyComponent={rows ? empty : <Skeleton heights={[76, 76, 76]} />}
        renderItem={({ item }) => (
          <RowsPanel>
            <EntryRow entry={item} onEdit={edit} />
          </RowsPanel>
        )}
      />
      {open && <EntrySheet key={open.id} {...open} />}
    </Screen>
  );
}
