import { Animated, StyleSheet, View } from 'react-native';
import { space, tones } from '@/constants/theme';

const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

/** Four teal corners, just inside the parent. */
export function Brackets({ opacity = 1 }: { opacity?: number | Animated.Value }) {
  return (
    <Animated.View style={[styles.frame, { opacity }]}>
      {CORNERS.map((corner, turns) => (
        <View key={turns} style={[styles.corner, corner, { transform: [{ rotate: `${90 * turns}deg` }] }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: space.md, pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    width: 30,
    height: 30,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: 10,
    borderColor: tones.teal.icon,
  },
});
