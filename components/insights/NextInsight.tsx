import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect } from 'react';
import { t } from '@/i18n';
import type { Readiness } from '@/lib/insights/generate';
import { forgetInsightFailure, requestInsight, useInsightRequests } from '@/stores/insights';
import { useSettings } from '@/stores/settings';
import { INSIGHT_MIN_ENTRIES as needed } from '@shared/contracts/insight';
import { FailureNotice } from '../shell/FailureNotice';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Panel, PanelHeading } from '../ui/Panel';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function NextInsight({ dogId, entries, nextOn, ready }: Readiness & { dogId: string }) {
  const aiOn = useSettings((settings) => settings.aiOn);
  const { busy, error } = useInsightRequests((requests) => requests[dogId]) ?? {};
  useEffect(() => () => forgetInsightFailure(dogId), [dogId]);

  const failed = ready && error !== undefined;
  const progress = !ready && !nextOn && t('insights.next.progress', { entries, needed });
  const [title, hint] = nextOn
    ? [
        t('insights.next.waiting', { date: format(parseISO(nextOn), 'EEEE d MMMM') }),
        t('insights.next.waitingHint'),
      ]
    : ready
      ? [t(`insights.next.${busy ? 'busy' : 'ready'}`), t(`insights.next.${aiOn ? 'sends' : 'sendsNothing'}`)]
      : [t('insights.next.thin'), t('insights.next.thinHint', { needed })];

  return (
    <Panel>
      <PanelHeading label={t('insights.next.title')}>
        {progress && <Text variant="figure">{progress}</Text>}
      </PanelHeading>
      {progress && <ProgressBar label={progress} share={entries / needed} tone="teal" />}
      {failed ? (
        <FailureNotice error={error} />
      ) : (
        <Column gap="none" role="status" aria-live="polite">
          <Text variant="strong">{title}</Text>
          <Text variant="supporting">{hint}</Text>
        </Column>
      )}
      <Button
        variant={ready ? 'primary' : 'secondary'}
        label={t(failed ? 'common.retry' : 'insights.next.generate')}
        disabled={!ready}
        busy={busy}
        onPress={() => requestInsight(dogId)}
      />
    </Panel>
  );
}
