import NativeSlider from '@react-native-community/slider';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, tones } from '@/constants/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface Props {
  label: string;
  range: { min: number; max: number; step: number };
  value: number;
  /** The value as a screen reader says it. */
  valueText: string;
  onChange(value: number): void;
  /** The buttons at its ends, which move it one step. */
  less: { label: string; icon: LucideIcon };
  more: Props['less'];
}

/** Screen reader actions and keys. */
const STEPS: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

export function Slider({ label, range: { min, max, step }, value, valueText, onChange, less, more }: Props) {
  const move = (steps = 0) => onChange(Math.max(min, Math.min(max, value + steps * step)));
  return (
    <Row>
      <IconButton {...less} disabled={value <= min} onPress={() => move(-1)} style={styles.button} />
      {/* The native slider speaks only a percentage and ignores keys, so this view stands for it. */}
      <View
        accessible
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => move(STEPS[nativeEvent.actionName])}
        onKeyDown={({ nativeEvent }) => move(STEPS[nativeEvent.key])}
        style={styles.track}
      >
        <View aria-hidden>
          <NativeSlider
            tapToSeek
            minimumValue={min}
            maximumValue={max}
            step={step}
            value={value}
            onValueChange={(next) => onChange(Math.round(next / step) * step)}
            minimumTrackTintColor={tones.violet.icon}
            maximumTrackTintColor={colors.line}
            thumbTintColor={colors.text}
            style={styles.slider}
          />
        </View>
      </View>
      <IconButton {...more} disabled={value >= max} onPress={() => move(1)} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { backgroundColor: colors.hairline },
  track: { flex: 1 },
  slider: { height: sizes.touch },
});
