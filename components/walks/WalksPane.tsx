import { FlatList } from 'react-native';
import { useActiveDog } from '@/hooks/useDogs';
import { useWalkHistory } from '@/hooks/useWalks';
import { t } from '@/i18n';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Layout';
import { PanelHeading } from '../ui/Panel';
import { ScrollArea, scrollProps } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { LocationRefusal } from './LocationRefusal';
import { StartWalk, useStartWalk } from './StartWalk';
import { WalkRow } from './WalkRow';
import { WeekPanel } from './WeekPanel';

export function WalksPane() {
  const { id, name } = useActiveDog();
  const { week, walks, loadMore } = useWalkHistory(id);
  const start = useStartWalk();

  if (!week || !walks)
    return (
      <ScrollArea>
        <Skeleton heights={[170, 52, 94, 94]} />
      </ScrollArea>
    );
  if (walks.length === 0)
    return (
      <ScrollArea>
        <LocationRefusal action={start} />
        <EmptyState title={t('walks.empty.title')} message={t('walks.empty.message', { name })}>
          <StartWalk action={start} />
        </EmptyState>
      </ScrollArea>
    );
  return (
    <FlatList
      {...scrollProps}
      data={walks}
      renderItem={({ item }) => <WalkRow walk={item} />}
      onEndReached={loadMore}
      ListHeaderComponent={
        <Column gap="gutter">
          <Column>
            <LocationRefusal action={start} />
            <WeekPanel week={week} />
            <StartWalk action={start} />
          </Column>
          <PanelHeading label={t('walks.history')} />
        </Column>
      }
    />
  );
}
