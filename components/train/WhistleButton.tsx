import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii, tones } from '@/constants/theme';
import type { useWhistle } from '@/hooks/useWhistle';
import { t } from '@/i18n';
import { WHISTLE_SECONDS } from '@/lib/sound/whistle';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Dock } from './Dock';

const SIZE = 96;
const RADIUS = 46;
const AROUND = 2 * Math.PI * RADIUS;
const half = (drop: number) => `a${RADIUS} ${RADIUS} 0 0 1 0 ${drop * RADIUS}`;
const RING = { d: `M${SIZE / 2} 2${half(2)}${half(-2)}`, fill: 'none', strokeWidth: 4 };

/** Many people cannot hear the tone, so the ring and the words say whether it is on. */
export function WhistleButton({ sounding, playable, secondsLeft, toggle }: ReturnType<typeof useWhistle>) {
  const tone = sounding ? 'teal' : undefined;
  return (
    <Dock>
      <Row gap="md">
        <Text variant="capitals" tone={tone} grow style={styles.state}>
          {t(sounding ? 'train.whistle.sounding' : 'train.whistle.silent')}
        </Text>
        <View style={[styles.centre, styles.ring]}>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width={SIZE} height={SIZE}>
              <Path {...RING} stroke={colors.line} />
              {sounding && (
                <Path
                  {...RING}
                  stroke={tones.teal.icon}
                  strokeLinecap="round"
                  strokeDasharray={[(AROUND * secondsLeft) / WHISTLE_SECONDS, AROUND]}
                />
              )}
            </Svg>
          </View>
          <Touchable
            label={t(sounding ? 'train.whistle.stop' : 'train.whistle.play')}
            disabled={!playable}
            onPress={toggle}
            style={[styles.centre, styles.button]}
            pressedStyle={styles.pressed}
          >
            <Icon icon={sounding ? Square : Play} color={colors.white} size={30} />
          </Touchable>
        </View>
        <Text variant="figure" tone={tone} grow>
          {t(sounding ? 'train.whistle.left' : 'train.whistle.longest', { seconds: secondsLeft })}
        </Text>
      </Row>
      <Text variant="supporting" centred>
        {t('train.whistle.advice')}
      </Text>
    </Dock>
  );
}

const styles = StyleSheet.create({
  state: { textAlign: 'right' },
  centre: { alignItems: 'center', justifyContent: 'center' },
  ring: { width: SIZE, height: SIZE },
  button: { width: 78, height: 78, borderRadius: radii.round, backgroundColor: colors.violetFill },
  pressed: { backgroundColor: colors.violetPressed },
});
