import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors, space } from '@/constants/theme';
import type { BarkRecorder } from '@/hooks/useBarkRecorder';
import { useActiveDog } from '@/hooks/useDogs';
import { t } from '@/i18n';
import { FailureNotice } from '../shell/FailureNotice';
import { DogFigure } from '../ui/figure/DogFigure';
import { Column } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { Waveform } from './Waveform';

const ROOMY_HEIGHT = 780;
const BARKING = { ears: 'forward', head: 'raised', mouth: 'barking', tail: 'raised_loose' } as const;

/** The waveform redraws ten times a second, and the figure need not. */
const StillFigure = memo(DogFigure);

/** What the microphone hears, under a hint or the reason that the last try was not read. */
export function Stage({ recorder: { listening, bars, problem } }: { recorder: BarkRecorder }) {
  const dog = useActiveDog();
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  return (
    <Panel tone={listening ? 'teal' : undefined} style={[styles.stage, !listening && styles.resting]}>
      {roomy && (
        <Column style={styles.figure}>
          <StillFigure cues={BARKING} anatomy={dog} width={190} />
        </Column>
      )}
      {problem === null ? (
        <>
          <Waveform bars={bars} height={roomy ? 100 : 56} lit={listening ? 1 : 0} />
          <Text variant="supporting" centred>
            {listening ? t('bark.listening') : t('bark.hint', { name: dog.name })}
          </Text>
        </>
      ) : (
        <FailureNotice error={problem} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', gap: space.sm, paddingVertical: space.stack },
  resting: { backgroundColor: colors.sheet },
  figure: { alignItems: 'center' },
});
