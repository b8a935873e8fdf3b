import { forgetFailedReads } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { describeFailure, kindOfFailure } from '@/lib/failure';
import { TYPICAL_CUES } from '@shared/body/observation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

interface Props {
  error: unknown;
  retry: () => unknown;
  busy?: boolean;
}

/** For records that cannot be opened, and for a fault that no screen caught. It never offers to wipe. */
export function ErrorScreen({ error, retry, busy }: Props) {
  const kind = kindOfFailure(error);
  const harmless = kind === 'records_in_use' || kind === 'records_newer';
  const { title, advice } =
    harmless || kind === 'records_unreadable'
      ? describeFailure(error)
      : { title: t('common.fault.title'), advice: t('common.fault.message') };

  function tryAgain() {
    forgetFailedReads();
    retry();
  }
  return (
    <Screen title={t('common.appName')}>
      <EmptyState pose={TYPICAL_CUES[harmless ? 'curious' : 'anxious']} title={title} message={advice}>
        <Button label={t('common.retry')} busy={busy} onPress={tryAgain} />
      </EmptyState>
    </Screen>
  );
}
