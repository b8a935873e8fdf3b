import { format } from 'date-fns/format';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useGrowingList } from '@/hooks/useGrowingList';
import { useDelete } from '@/hooks/useDelete';
import { t } from '@/i18n';
import { type Conversation, deleteConversation, listConversations, PAGE_SIZE } from '@/lib/chat/records';
import { toast } from '@/stores/feedback';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { RowsPanel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  dogId: string;
  openId: string | null | undefined;
  /** Null once the open conversation is deleted. */
  onOpen(conversationId: string | null): void;
  onClose(): void;
}

const dateOf = ({ lastAt }: Conversation) => format(lastAt, 'd MMM yyyy, HH:mm');

export function EarlierChats({ dogId, openId, onOpen, onClose }: Props) {
  const { rows, showMore } = useGrowingList(['chat', 'conversations', dogId], PAGE_SIZE, (count) =>
    listConversations(dogId, count),
  );

  const remove = useDelete(
    { title: t('chat.earlier.deleteTitle'), message: t('chat.earlier.deleteMessage') },
    async (conversation: Conversation) => {
      await deleteConversation(conversation);
      if (conversation.conversationId === openId) onOpen(null);
      toast(t('chat.earlier.deleted'));
    },
  );

  function choose({ conversationId }: Conversation) {
    onOpen(conversationId);
    onClose();
  }

  return (
    <Sheet title={t('chat.earlier.title')} onClose={onClose}>
      {!rows ? (
        <Skeleton heights={[140]} />
      ) : rows.length === 0 ? (
        <EmptyState title={t('chat.earlier.none')} message={t('chat.earlier.noneMessage')} />
      ) : (
        <RowsPanel>
          {rows.map((conversation) => (
            <Row key={conversation.conversationId}>
              <Touchable label={null} style={styles.row} onPress={() => choose(conversation)}>
                <Text numberOfLines={2}>{conversation.opening}</Text>
                <Text variant="figure">{dateOf(conversation)}</Text>
              </Touchable>
              <IconButton
                icon={Trash}
                label={t('chat.earlier.delete', { date: dateOf(conversation) })}
                onPress={() => remove.run(conversation)}
              />
            </Row>
          ))}
        </RowsPanel>
      )}
      {showMore && <Button variant="quiet" label={t('chat.earlier.more')} onPress={showMore} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, gap: 2, paddingVertical: space.stack } });
