import { StyleSheet, useWindowDimensions } from 'react-native';
import { t } from '@/i18n';
import type { Sound } from '@/lib/bark/levels';
import { traitsOf } from '@shared/bark/traits';
import type { Measures } from '@shared/contracts/bark';
import { Column, Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { Playback } from './Playback';
import { Waveform } from './Waveform';

interface Props {
  measures: Measures;
  outline: number[];
  /** Left out for a saved bark, whose sound is gone. */
  sound?: Sound;
}

const FIGURE_WIDTH = 88;

const seconds = (ms: number, digits: number) => (ms / 1000).toFixed(digits);

function figuresOf(measures: Measures) {
  const { pitchHz, loudness, durationMs, count, gapMs, tonality } = measures;
  const { pitch, tone, length, pace } = traitsOf(measures);
  const ofAnySound = [
    { name: 'pitch', value: pitchHz && Math.round(pitchHz), word: pitch ?? 'unvoiced' },
    {
      name: 'loudness',
      value: Math.round(loudness),
      word: loudness < -35 ? 'faint' : loudness < -18 ? 'moderate' : 'loud',
    },
    { name: 'duration', value: seconds(durationMs, 1), word: 'recorded' },
  ] as const;
  const ofAVoice = [
    { name: 'count', value: count, word: length ?? 'short' },
    { name: 'gap', value: gapMs === null ? null : seconds(gapMs, 2), word: pace },
    { name: 'tonality', value: Math.round(100 * tonality), word: tone },
  ] as const;
  return [...ofAnySound, ...(pitch ? ofAVoice : [])];
}

/** A recording's waveform and everything that was measured in it. */
export function SoundPanel({ measures, outline, sound }: Props) {
  const { fontScale } = useWindowDimensions();
  return (
    <Panel>
      {sound ? <Playback sound={sound} outline={outline} /> : <Waveform bars={outline} />}
      <Row wrap gap="stack" align="flex-start">
        {figuresOf(measures).map(({ name, value, word }) => (
          <Column
            key={name}
            accessible
            gap="none"
            style={[styles.figure, { minWidth: FIGURE_WIDTH * fontScale }]}
          >
            <Text variant="capitals">{t(`bark.measures.${name}.label`)}</Text>
            <Text variant="bigFigure">
              {value ?? '–'}
              {value !== null && <Text variant="supporting">{t(`bark.measures.${name}.unit`)}</Text>}
            </Text>
            {word && (
              <Text variant="supporting" tone="teal">
                {t(`bark.words.${word}`)}
              </Text>
            )}
          </Column>
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, flexBasis: '28%' } });
