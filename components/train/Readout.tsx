import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/theme';
import { t } from '@/i18n';
import { Text } from '../ui/Text';

/** A large figure that can be read at arm's length, with its unit beside it. */
export function Readout({ value, unit, tone }: { value: number; unit: string; tone?: Tone }) {
  return (
    <Text variant="bigFigure" tone={tone} centred maxFontSizeMultiplier={1.3} style={styles.figure}>
      {t('train.number', { value })}
      <Text tone="plain">{` ${unit}`}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({ figure: { fontSize: 44, lineHeight: 54 } });
