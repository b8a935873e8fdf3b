import Hand from 'lucide-react-native/icons/hand';
import { t } from '@/i18n';
import type { Sound } from '@/lib/bark/levels';
import type { Dog } from '@/lib/dogs/profile';
import type { BarkCues } from '@/lib/scans/bark';
import { type Finding, isClear } from '@/lib/scans/scan';
import { MOST_CONFIDENCE } from '@shared/bark/ranking';
import { mayBeGrowl } from '@shared/bark/traits';
import { MOOD_LOOKS } from '../scans/MoodTag';
import { ResultCard } from '../scans/ResultCard';
import { TipPanel } from '../scans/TipPanel';
import { Notice } from '../ui/Notice';
import { Panel, PanelHeading } from '../ui/Panel';
import { Text } from '../ui/Text';
import { SoundPanel } from './SoundPanel';

interface Props {
  finding: Finding<BarkCues>;
  dog: Dog;
  sound?: Sound;
}

/** A bark's reading in full, fresh or saved. */
export function BarkReport({ finding, dog, sound }: Props) {
  const { cues, pitchHz, durationMs, situation } = finding;
  const measures = { ...cues, pitchHz, durationMs: durationMs ?? 0 };
  return (
    <>
      <ResultCard
        finding={finding}
        summary={t(situation ? 'bark.fromBoth' : 'bark.fromSound')}
        pose={MOOD_LOOKS[isClear(finding) ? finding.result : 'unclear'].pose}
        anatomy={dog}
      />
      {mayBeGrowl(measures) && (
        <Notice
          tone="amber"
          icon={Hand}
          title={t('bark.growl.title')}
          message={t('bark.growl.message', { name: dog.name })}
        />
      )}
      <SoundPanel measures={measures} outline={cues.outline} sound={sound} />
      <TipPanel tip={finding.tip} />
      <Panel>
        <PanelHeading label={t('bark.why')} />
        <Text>{finding.explanation}</Text>
        <Text variant="supporting">{t('bark.doubt', { percent: 100 * MOST_CONFIDENCE })}</Text>
      </Panel>
    </>
  );
}
