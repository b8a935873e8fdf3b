import { forgetFailedReads } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { TYPICAL_CUES } from '@shared/body/observation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function ErrorScreen({ retry }: { retry: () => unknown }) {
  function tryAgain() {
    forgetFailedReads();
    retry();
  }
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        pose={TYPICAL_CUES.anxious}
        title={t('common.fault.title')}
        message={t('common.fault.message')}
      >
        <Button label={t('common.retry')} onPress={tryAgain} />
      </EmptyState>
    </Screen>
  );
}
