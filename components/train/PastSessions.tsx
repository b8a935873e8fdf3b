import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useDelete } from '@/hooks/useDelete';
import { useGrowingList } from '@/hooks/useGrowingList';
import { t } from '@/i18n';
import type { Dog } from '@/lib/dogs/profile';
import { deleteSession, pastSessions, SESSIONS_PAGE } from '@/lib/training/records';
import type { TrainingSession } from '@/lib/training/session';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { PanelHeading, RowsPanel } from '../ui/Panel';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

export const sessionTime = ({ startedAt }: TrainingSession) =>
  format(startedAt, isThisYear(startedAt) ? 'd MMM, HH:mm' : 'd MMM yyyy');

function SessionRow({ session }: { session: TrainingSession }) {
  const time = sessionTime(session);
  const remove = useDelete(
    {
      title: t('train.clicker.deleteTitle'),
      message: t('train.clicker.deleteMessage', { time }),
    },
    () => deleteSession(session.id),
  );
  return (
    <ListRow label={session.cue ?? t('train.clicker.noCue')} detail={time}>
      <Text variant="figure">{t('train.clicker.clicks', { count: session.clicks })}</Text>
      <IconButton
        icon={Trash}
        label={t('train.clicker.delete', { time })}
        onPress={remove.run}
        style={styles.delete}
      />
    </ListRow>
  );
}

export function PastSessions({ dog }: { dog: Dog }) {
  const { rows: sessions, showMore } = useGrowingList(['training', dog.id], SESSIONS_PAGE, (count) =>
    pastSessions(dog.id, count),
  );
  return (
    <Column gap="sm" style={styles.section}>
      <PanelHeading label={t('train.clicker.past')} />
      {sessions ? (
        <RowsPanel>
          {sessions.length === 0 && (
            <ListRow
              label={t('train.clicker.none')}
              detail={t('train.clicker.noneAdvice', { name: dog.name })}
            />
          )}
          {sessions.map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
          {showMore && <Button variant="quiet" label={t('train.clicker.older')} onPress={showMore} />}
        </RowsPanel>
      ) : (
        <Skeleton heights={[76]} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.stack },
  delete: { marginHorizontal: -space.stack },
});
