import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ComponentProps, memo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useDiary } from '@/hooks/useDiary';
import { useActiveDog } from '@/hooks/useDogs';
import { t } from '@/i18n';
import { dayOf } from '@/lib/days';
import { dayName } from '@/lib/diary/day-name';
import type { DiaryEntry } from '@/lib/diary/entry';
import { useToday } from '@/stores/today';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Layout';
import { PanelHeading } from '../ui/Panel';
import { PillChoice } from '../ui/Pill';
import { scrollProps } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { EntryCard } from './EntryCard';
import { NoteSheet } from './NoteSheet';

const FILTERS = ['all', 'scan', 'note', 'walk'] as const;
type Filter = (typeof FILTERS)[number];

export function DiaryPane() {
  const dog = useActiveDog();
  const [filter, setFilter] = useState<Filter>('all');
  const [note, setNote] = useState<DiaryEntry | 'new' | null>(null);
  const { rows: entries, loadMore } = useDiary(dog.id, filter === 'all' ? null : filter);

  function addNote() {
    // The new note must not be hidden by the filter.
    if (filter !== 'note') setFilter('all');
    setNote('new');
  }

  return (
    <>
      <FlatList
        key={dog.id}
        {...scrollProps}
        data={entries}
        initialNumToRender={6}
        windowSize={7}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        ListHeaderComponent={
          <Column gap="sm">
            <Button variant="secondary" icon={NotebookPen} label={t('diary.note.add')} onPress={addNote} />
            <View style={styles.filters}>
              <PillChoice
                label={t('diary.filter')}
                choices={FILTERS.map((value) => ({ value, label: t(`diary.filters.${value}`) }))}
                value={filter}
                onChange={setFilter}
              />
            </View>
          </Column>
        }
        ListEmptyComponent={entries ? <NoEntries filter={filter} /> : <Skeleton heights={[136, 114, 136]} />}
        renderItem={({ item, index }) => (
          <DayEntry entry={item} above={entries?.[index - 1]} onEditNote={setNote} />
        )}
      />
      {note && (
        <NoteSheet dog={dog} entry={note === 'new' ? undefined : note} onClose={() => setNote(null)} />
      )}
    </>
  );
}

/** An entry, under its day's heading if it is that day's first. The list redraws its rows as it scrolls. */
const DayEntry = memo(function DayEntry({
  above,
  ...card
}: ComponentProps<typeof EntryCard> & { above?: DiaryEntry }) {
  const today = useToday();
  const { createdAt } = card.entry;
  return (
    <Column gap="sm">
      {(!above || dayOf(above.createdAt) !== dayOf(createdAt)) && (
        <PanelHeading label={dayName(createdAt, today, 'EEEE d MMMM')} />
      )}
      <EntryCard {...card} />
    </Column>
  );
});

function NoEntries({ filter }: { filter: Filter }) {
  const walks = filter === 'walk';
  return (
    <EmptyState title={t(`diary.empty.${filter}.title`)} message={t(`diary.empty.${filter}.message`)}>
      {filter !== 'note' && (
        <Button
          label={t(walks ? 'diary.goToWalks' : 'diary.tryScan')}
          onPress={() => router.navigate(walks ? '/log?section=walks' : '/translate?section=body')}
        />
      )}
    </EmptyState>
  );
}

// With a little of the gutter, the four pills fit one line on the narrowest phones.
const styles = StyleSheet.create({ filters: { marginRight: -space.sm } });
