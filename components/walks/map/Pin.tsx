import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii, tones } from '@/constants/theme';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import type { MapPin } from './scene';

export const PIN_SIZE = 34;

/** How far down a pin its place is. A marker stands on its tip, so it never hides the walker. */
export const anchorOf = ({ kind }: MapPin) => (kind === 'marker' ? 1 : 0.5);

export function Pin({ kind, number }: Pick<MapPin, 'kind' | 'number'>) {
  return (
    <View style={[styles.box, kind === 'here' && styles.halo]}>
      <View style={[styles.shape, styles[kind]]} />
      {kind === 'finish' && <Icon icon={Flag} color={colors.well} size={13} />}
      {kind === 'marker' && (
        <Text variant="caption" allowFontScaling={false} style={styles.number}>
          {number}
        </Text>
      )}
    </View>
  );
}

const disc = (size: number, backgroundColor: string, borderColor: string, borderWidth: number) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  backgroundColor,
  borderColor,
  borderWidth,
});

const styles = StyleSheet.create({
  box: { width: PIN_SIZE, height: PIN_SIZE, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radii.round, backgroundColor: tones.teal.outline },
  shape: { position: 'absolute' },
  start: disc(16, colors.well, tones.green.text, 4),
  here: disc(16, tones.teal.icon, colors.white, 3),
  finish: disc(26, colors.text, colors.well, 2),
  marker: {
    ...disc(26, tones.amber.icon, colors.well, 2),
    borderBottomRightRadius: 3,
    transform: [{ rotate: '45deg' }],
  },
  number: { fontFamily: fonts.medium, color: colors.well },
});
