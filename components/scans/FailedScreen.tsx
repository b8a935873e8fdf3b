import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { goBack } from '@/hooks/navigation';
import { t } from '@/i18n';
import { FailureNotice } from '../shell/FailureNotice';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

interface Props {
  error: unknown;
  /** Left out when trying the same input again cannot help. */
  onRetry?: () => void;
  /** A button beside Retry. */
  alternative?: ReactNode;
  /** The photo or recording, which is kept. */
  children: ReactNode;
}

export function FailedScreen({ error, onRetry, alternative, children }: Props) {
  const footer = (
    <>
      <Row align="stretch">
        {alternative}
        {onRetry ? (
          <Button grow icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
        ) : (
          <Button grow label={t('scans.again')} onPress={goBack} />
        )}
      </Row>
      <Text variant="caption" centred>
        {t('scans.free')}
      </Text>
    </>
  );
  return (
    <Screen title={t('scans.notRead')} onBack={goBack} footer={footer}>
      <FailureNotice error={error} />
      {children}
    </Screen>
  );
}
