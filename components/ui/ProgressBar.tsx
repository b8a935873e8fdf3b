import { Animated, StyleSheet, View } from 'react-native';
import { colors, radii, type Tone, tones } from '@/constants/theme';
import { useSpring } from './motion';

export function ProgressBar({ label, share, tone = 'amber' }: { label: string; share: number; tone?: Tone }) {
  const scaleX = useSpring(share);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: tones[tone].icon, transform: [{ scaleX }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.well,
  },
  fill: { flex: 1, borderRadius: radii.round, transformOrigin: 'left' },
});
