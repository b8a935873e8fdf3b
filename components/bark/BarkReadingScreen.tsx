import { Redirect } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useBarkScan } from '@/hooks/useBarkScan';
import { useActiveDog } from '@/hooks/useDogs';
import { t } from '@/i18n';
import { barkFinding } from '@/lib/scans/bark';
import { type Take, useTake } from '@/stores/recording';
import { FailedScreen } from '../scans/FailedScreen';
import { ResultScreen } from '../scans/ResultScreen';
import { TipPanel } from '../scans/TipPanel';
import { WaitingScreen } from '../scans/WaitingScreen';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { BarkReport } from './BarkReport';
import { SoundPanel } from './SoundPanel';

export function BarkReadingScreen() {
  const [take] = useState(useTake.getState().take);
  // A recording is never stored, so after a reload there is nothing to read.
  return take ? <BarkReading take={take} /> : <Redirect href="/translate?section=bark" />;
}

function BarkReading({ take }: { take: Take }) {
  const [dog] = useState(useActiveDog());
  const { analysis, readOnPhone } = useBarkScan(take);
  const { recording, situation } = take;
  const measured = <SoundPanel {...recording} />;

  if (analysis.status === 'waiting')
    return (
      <WaitingScreen
        steps={[t('bark.steps.measure'), t('bark.steps.read')]}
        current={1}
        tip={t('bark.waitingTip')}
      >
        {measured}
      </WaitingScreen>
    );

  if (analysis.status === 'failed')
    return (
      <FailedScreen
        error={analysis.error}
        onRetry={analysis.retry}
        alternative={<Button grow variant="secondary" label={t('bark.withoutAi')} onPress={readOnPhone} />}
      >
        {measured}
        <Text variant="supporting" centred>
          {t('bark.kept')}
        </Text>
      </FailedScreen>
    );

  const { reply, spent } = analysis;
  const finding = barkFinding(reply, recording, situation);
  return (
    <ResultScreen dog={dog} finding={finding} spent={spent}>
      {finding ? (
        <BarkReport finding={finding} dog={dog} sound={recording.sound} />
      ) : (
        <>
          <Notice tone="teal" icon={Mic} title={t('scans.unclear')} message={reply.explanation} />
          {measured}
          <TipPanel tip={reply.tip} />
        </>
      )}
    </ResultScreen>
  );
}
