import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { goBack, useLeaveGuard } from '@/hooks/navigation';
import { useComposer } from '@/hooks/useComposer';
import { useDogs } from '@/hooks/useDogs';
import { t } from '@/i18n';
import type { Dog } from '@/lib/dogs/profile';
import { MissingScreen } from '../shell/MissingScreen';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Composer } from './Composer';
import { Messages } from './Messages';
import { MessagesLeft } from './MessagesLeft';

function Ask({ dog, question }: { dog: Dog; question: string }) {
  const [conversationId, setConversationId] = useState<string | null>(null);
  const composer = useComposer(dog, conversationId, setConversationId, question);
  useLeaveGuard(composer.draft.trim() !== '' && composer.draft !== question);
  return (
    <Screen
      title={t('common.tabs.chat')}
      onBack={goBack}
      scroll={!conversationId}
      action={<MessagesLeft />}
      footer={<Composer {...composer} />}
    >
      {conversationId ? (
        <Messages dog={dog} conversationId={conversationId} />
      ) : (
        <EmptyState title={t('chat.welcome', { name: dog.name })} message={t('chat.scan.hint')} />
      )}
    </Screen>
  );
}

/** A new conversation about a scan, for that scan's dog. */
export function AskScreen() {
  const { dogId, question = '' } = useLocalSearchParams();
  const dog = useDogs().find(({ id }) => id === dogId);
  return dog ? <Ask dog={dog} question={String(question)} /> : <MissingScreen />;
}
