import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useComposer } from '@/hooks/useComposer';
import { useActiveDog } from '@/hooks/useDogs';
import { useRecords } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { listConversations } from '@/lib/chat/records';
import { DogChip } from '../dogs/DogChip';
import { Boundary } from '../shell/Boundary';
import { Row } from '../ui/Layout';
import { Pill } from '../ui/Pill';
import { Screen } from '../ui/Screen';
import { Composer } from './Composer';
import { EarlierChats } from './EarlierChats';
import { Messages } from './Messages';
import { MessagesLeft } from './MessagesLeft';
import { Suggestions } from './Suggestions';

/** Each dog's latest conversation until another is opened. Null is a new chat, and undefined is loading. */
function useOpenConversation(dogId: string) {
  const [opened, setOpened] = useState<Record<string, string | null>>({});
  const latest = useRecords(
    ['chat', 'latest', dogId],
    async () => (await listConversations(dogId, 1))[0]?.conversationId ?? null,
  );
  const open = (id: string | null) => setOpened((others) => ({ ...others, [dogId]: id }));
  return [dogId in opened ? opened[dogId] : latest, open] as const;
}

export function ChatScreen() {
  const dog = useActiveDog();
  const [conversationId, open] = useOpenConversation(dog.id);
  const composer = useComposer(dog, conversationId, open);
  const [browsing, setBrowsing] = useState(false);

  const toolbar = (
    <Row wrap spread>
      <Row wrap>
        <Pill icon={Plus} label={t('chat.new')} onPress={() => open(null)} />
        <Pill
          icon={MessagesSquare}
          text=""
          label={t('chat.earlier.title')}
          onPress={() => setBrowsing(true)}
        />
      </Row>
      <MessagesLeft />
    </Row>
  );
  return (
    <Screen
      inTabs
      scroll={false}
      title={t('common.tabs.chat')}
      action={<DogChip />}
      top={toolbar}
      footer={<Composer {...composer} />}
    >
      <Boundary key={`${dog.id} ${conversationId}`}>
        {conversationId && <Messages dog={dog} conversationId={conversationId} />}
        {conversationId === null && <Suggestions dog={dog} onChoose={composer.send} />}
      </Boundary>
      {browsing && (
        <EarlierChats
          dogId={dog.id}
          openId={conversationId}
          onOpen={open}
          onClose={() => setBrowsing(false)}
        />
      )}
    </Screen>
  );
}
