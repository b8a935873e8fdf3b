import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@/i18n';
import { TYPICAL_CUES } from '@shared/body/observation';
import type { Mood } from '@shared/body/vocabulary';
import { MoodTag } from '../scans/MoodTag';
import { Button } from '../ui/Button';
import { DogFigure } from '../ui/figure/DogFigure';
import { Column } from '../ui/Layout';
import { useReducedMotion } from '../ui/motion';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

/** The figure shows each mood once, then rests. */
const PARADE: Mood[] = ['happy', 'curious', 'alert', 'anxious'];
const POSE_MS = 2000;

export function Greeting({ onStart }: { onStart(): void }) {
  const [turn, setTurn] = useState(0);
  const resting = useReducedMotion() || turn >= PARADE.length;
  const mood = PARADE[turn] ?? 'happy';

  useEffect(() => {
    if (resting) return;
    const timer = setTimeout(() => setTurn(turn + 1), POSE_MS);
    return () => clearTimeout(timer);
  }, [resting, turn]);

  return (
    <Screen footer={<Button label={t('onboarding.start')} onPress={onStart} />}>
      <Column gap="xl" style={styles.centre}>
        <Column style={styles.figure}>
          <DogFigure cues={TYPICAL_CUES[mood]} width={270} />
          <MoodTag mood={mood} />
        </Column>
        <Column gap="sm" style={styles.words}>
          <Text variant="hero" centred role="heading" aria-level={1}>
            {t('common.appName')}
          </Text>
          <Text tone="plain" centred>
            {t('onboarding.tagline')}
          </Text>
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  figure: { alignItems: 'center' },
  words: { maxWidth: 300 },
});
