import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, space, tones } from '@/constants/theme';
import { useDistanceUnit } from '@/hooks/useWalks';
import { t } from '@/i18n';
import { roundLengthWithin } from '@/lib/walks/format';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { anchorOf, Pin, PIN_SIZE } from './Pin';
import { projectionFor, type Scene } from './scene';

const MARGIN = 46;
const LONGEST_SCALE_BAR = 84;

export const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** Squares as wide as the scale bar, lined up with it. */
function gridPath(width: number, height: number, cell: number) {
  const stops = (length: number) =>
    Array.from({ length: Math.ceil(length / cell) }, (_, index) => space.md + index * cell);
  const down = stops(width).map((x) => `M${x} 0V${height}`);
  return [...down, ...stops(height).map((y) => `M0 ${height - y}H${width}`)].join('');
}

function Drawing({ route, pins, width, height }: Scene & { width: number; height: number }) {
  const { pointsPerMetre, locate, trace } = projectionFor([...route.flat(), ...pins], width, height, MARGIN);
  const scale = roundLengthWithin(LONGEST_SCALE_BAR / pointsPerMetre, useDistanceUnit());
  const cell = scale.metres * pointsPerMetre;
  const path = trace(route);
  return (
    <>
      <Svg width={width} height={height}>
        <Path d={gridPath(width, height, cell)} stroke={colors.sheet} />
        <Path d={path} {...LINE} stroke={tones.teal.icon} strokeOpacity={0.16} strokeWidth={13} />
        <Path d={path} {...LINE} stroke={tones.teal.icon} strokeWidth={4} />
        <Path d={`M${space.md} ${height - space.md - 5}v5h${cell}v-5`} {...LINE} stroke={colors.caption} />
      </Svg>
      <Text variant="caption" style={[styles.scale, { left: space.lg + cell }]}>
        {scale.label}
      </Text>
      <Row gap="xs" style={styles.north}>
        <Icon icon={Navigation2} color={colors.caption} size={13} />
        <Text variant="caption">{t('walks.map.north')}</Text>
      </Row>
      {pins.map((pin) => {
        const { x, y } = locate(pin);
        return (
          <View
            key={pin.key}
            style={[styles.pin, { left: x - PIN_SIZE / 2, top: y - PIN_SIZE * anchorOf(pin) }]}
          >
            <Pin kind={pin.kind} number={pin.number} />
          </View>
        );
      })}
    </>
  );
}

/** The route to scale on plain ground, for where there is no map to put behind it. */
export function RouteSketch(scene: Scene) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  return (
    <View
      accessible
      role="img"
      aria-label={t('walks.map.label', { count: scene.pins.filter(({ number }) => number).length })}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {Math.min(width, height) > 2 * MARGIN && <Drawing {...scene} width={width} height={height} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute' },
  scale: { position: 'absolute', bottom: 10 },
  north: { position: 'absolute', right: space.md, bottom: 10 },
});
