import { t } from '@/i18n';
import { FailureNotice } from '../shell/FailureNotice';
import { SettingsButton } from '../shell/SettingsButton';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScrollArea } from '../ui/Screen';

interface Props {
  access: 'undetermined' | 'denied';
  problem: unknown;
  onAsk(): unknown;
}

export function MicrophoneRequest({ access, problem, onAsk }: Props) {
  return (
    <ScrollArea>
      {problem !== null && <FailureNotice error={problem} />}
      <EmptyState
        title={t(`bark.microphone.${access}.title`)}
        message={t(`bark.microphone.${access}.message`)}
      >
        {access === 'denied' ? (
          <SettingsButton askAgain={onAsk} />
        ) : (
          <Button label={t('bark.microphone.allow')} onPress={onAsk} />
        )}
      </EmptyState>
    </ScrollArea>
  );
}
