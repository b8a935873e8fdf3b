import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useAction } from '@/hooks/useAction';
import { useAllowance } from '@/hooks/useAllowance';
import { openPaywall } from '@/hooks/usePremium';
import { t } from '@/i18n';
import type { ChatMessage } from '@/lib/chat/message';
import type { Dog } from '@/lib/dogs/profile';
import { kindOfFailure } from '@/lib/failure';
import { requestReply, useAsking } from '@/stores/chat';
import { FailureNotice } from '../shell/FailureNotice';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Writing } from './Bubbles';

/** Stands where the reply will go: on its way, failed, or past the day's free messages. */
export function Unanswered({ question, dog }: { question: ChatMessage; dog: Dog }) {
  const asking = useAsking((latest) => (latest.questionId === question.id ? latest : null));
  const { unlimited, left, admit } = useAllowance('chatMessages');
  const retry = useAction(async () => {
    if (await admit()) void requestReply(question, dog);
  });

  if (asking && asking.status !== 'failed') return <Writing />;
  if (!unlimited && left === 0)
    return (
      <Notice tone="plain" icon={Clock} title={t('chat.used.title')} message={t('chat.used.message')}>
        {/* An emergency is no time to sell. */}
        {!question.emergency && (
          <Button
            variant="secondary"
            label={t('chat.used.premium')}
            onPress={() => openPaywall('chatMessages')}
          />
        )}
      </Notice>
    );

  const actions = (
    <>
      <Row align="stretch">
        {kindOfFailure(asking?.error) === 'ai_off' && (
          <Button
            grow
            variant="secondary"
            label={t('common.openSettings')}
            onPress={() => router.push('/settings')}
          />
        )}
        <Button grow variant="secondary" icon={RotateCw} label={t('common.retry')} onPress={retry.run} />
      </Row>
      {!unlimited && (
        <Text variant="caption" centred>
          {t('chat.free')}
        </Text>
      )}
    </>
  );
  return asking ? (
    <FailureNotice error={asking.error}>{actions}</FailureNotice>
  ) : (
    <Notice tone="plain" icon={Clock} title={t('chat.unanswered')}>
      {actions}
    </Notice>
  );
}
