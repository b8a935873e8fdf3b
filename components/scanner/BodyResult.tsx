import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useBodyReading } from '@/hooks/useBodyReading';
import { t } from '@/i18n';
import type { Dog } from '@/lib/dogs/profile';
import type { Finding } from '@/lib/scans/scan';
import { type Cue, type Part, PARTS } from '@shared/body/vocabulary';
import { OBSTACLE_WORDS } from '@shared/body/wording';
import type { Observation } from '@shared/contracts/body';
import { ResultScreen } from '../scans/ResultScreen';
import { SituationPicker } from '../scans/SituationPicker';
import { SourceTag } from '../scans/SourceTag';
import { TipPanel } from '../scans/TipPanel';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { BodyReport } from './BodyReport';
import { CannotSee, CuePicker } from './CuePicker';
import { CueRows } from './CueRows';
import { Photo } from './Photo';
import { SafetyFlags } from './SafetyFlags';

interface Props {
  dog: Dog;
  observation: Observation;
  source: Finding['source'];
  spent: boolean;
  photoUri?: string;
}

export function BodyResult({ dog, observation, source, spent, photoUri }: Props) {
  const { reading, finding, corrected, correctCue, situation, setSituation } = useBodyReading(
    observation,
    dog,
    source,
  );
  const [sheet, setSheet] = useState<Part | 'photo' | null>(null);
  const close = () => setSheet(null);

  function pick(cue: Cue) {
    correctCue(cue);
    close();
  }

  return (
    <ResultScreen
      dog={dog}
      finding={finding}
      spent={spent}
      action={
        finding &&
        photoUri && (
          <IconButton icon={ImageIcon} label={t('scanner.showPhoto')} onPress={() => setSheet('photo')} />
        )
      }
    >
      {finding && (
        <BodyReport finding={finding} name={dog.name} onCorrect={setSheet}>
          {!reading.flags.seeVet && <SituationPicker value={situation} onChange={setSituation} />}
        </BodyReport>
      )}
      {reading.obstacle && (
        <>
          <Row>
            <SourceTag source={source} />
          </Row>
          <SafetyFlags flags={reading.flags} name={dog.name} />
          <Notice
            tone="teal"
            icon={Camera}
            title={OBSTACLE_WORDS[reading.obstacle].title}
            message={reading.explanation}
          />
          <TipPanel tip={reading.tip} />
          {reading.obstacle === 'too_little' ? (
            <CueRows parts={PARTS} cues={reading.cues} corrected={corrected} onCorrect={setSheet} />
          ) : (
            <Photo uri={photoUri} />
          )}
        </>
      )}
      {sheet === 'photo' && (
        <Sheet title={t('scanner.photoTitle')} onClose={close}>
          <Photo uri={photoUri} height={380} />
          <Text variant="supporting">{t('scanner.photoDropped')}</Text>
        </Sheet>
      )}
      {sheet && sheet !== 'photo' && (
        <Sheet
          title={t(`scanner.questions.${sheet}`)}
          onClose={close}
          footer={<CannotSee part={sheet} onPick={pick} />}
        >
          <CuePicker part={sheet} value={reading.cues[sheet].value} anatomy={reading.anatomy} onPick={pick} />
        </Sheet>
      )}
    </ResultScreen>
  );
}
