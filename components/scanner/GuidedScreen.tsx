import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { goBack } from '@/hooks/navigation';
import { useActiveDog } from '@/hooks/useDogs';
import { t } from '@/i18n';
import type { Dog } from '@/lib/dogs/profile';
import { observe } from '@shared/body/observation';
import { CONCERNS, type CueSet } from '@shared/body/vocabulary';
import type { Observation } from '@shared/contracts/body';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { RowsPanel } from '../ui/Panel';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen, ScrollArea } from '../ui/Screen';
import { Text } from '../ui/Text';
import { BodyResult } from './BodyResult';
import { CannotSee, CuePicker } from './CuePicker';
import { Photo } from './Photo';

const ASKED = ['ears', 'tail', 'posture', 'eyes', 'mouth'] as const;
/** The last step asks about signs of illness. */
const STEPS = ASKED.length + 1;

export function GuidedScreen() {
  const [dog] = useState(useActiveDog());
  return <GuidedReading dog={dog} onExit={goBack} />;
}

export function GuidedReading({ dog, photoUri, onExit }: { dog: Dog; photoUri?: string; onExit(): void }) {
  const { height } = useWindowDimensions();
  const [step, setStep] = useState(0);
  const [seen, setSeen] = useState<CueSet>({});
  const [observation, setObservation] = useState<Observation>();
  if (observation)
    return (
      <BodyResult dog={dog} observation={observation} source="guided" spent={false} photoUri={photoUri} />
    );

  const part = ASKED[step];
  const progress = t('scanner.step', { step: step + 1, steps: STEPS });
  const picker = part && {
    part,
    onPick(cue: { value: string }) {
      setSeen({ ...seen, [part]: cue.value });
      setStep(step + 1);
    },
  };

  return (
    <Screen
      scroll={false}
      title={t('scanner.guided')}
      onBack={step > 0 ? () => setStep(step - 1) : onExit}
      top={
        <>
          <Row gap="stack">
            <Column grow>
              <ProgressBar tone="teal" label={progress} share={(step + 1) / STEPS} />
            </Column>
            <Text variant="figure">{progress}</Text>
          </Row>
          {photoUri && <Photo uri={photoUri} height={height / 4} />}
        </>
      }
      footer={
        picker ? (
          <CannotSee {...picker} />
        ) : (
          <Button label={t('scanner.noConcern')} onPress={() => setObservation(observe(seen))} />
        )
      }
    >
      <ScrollArea key={step}>
        <Text variant="heading" role="heading" aria-level={2}>
          {t(`scanner.questions.${part ?? 'concern'}`)}
        </Text>
        {picker ? (
          <CuePicker {...picker} value={seen[picker.part]} anatomy={dog} />
        ) : (
          <RowsPanel>
            {CONCERNS.map((concern) => (
              <ListRow
                key={concern}
                label={t(`scanner.concerns.${concern}.sign`)}
                onPress={() => setObservation(observe(seen, concern))}
              />
            ))}
          </RowsPanel>
        )}
      </ScrollArea>
    </Screen>
  );
}
