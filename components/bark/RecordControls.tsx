import CircleDot from 'lucide-react-native/icons/circle-dot';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet } from 'react-native';
import { colors, radii, space, tones } from '@/constants/theme';
import type { BarkRecorder } from '@/hooks/useBarkRecorder';
import { t } from '@/i18n';
import { BARK_MS } from '@shared/contracts/bark';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** How far a finger may drift off the button while its owner watches the dog. */
const DRIFT = 200;
/** In a browser a press begins after 50 ms unless told otherwise, so a quick tap would go unanswered. */
const AT_ONCE = { delayPressIn: 0 };

export function RecordControls({
  recorder: { listening, elapsedMs, start, stop },
}: {
  recorder: BarkRecorder;
}) {
  const toggle = listening ? stop : start;
  const toggleLabel = t(listening ? 'bark.stop' : 'bark.start');
  return (
    <Row style={styles.controls}>
      <Column grow gap="none" style={styles.side}>
        <Text
          role="timer"
          variant="bigFigure"
          tone={listening ? 'teal' : 'plain'}
          maxFontSizeMultiplier={1.4}
        >
          {(elapsedMs / 1000).toFixed(1)}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.4}>
          {t('bark.limit', { seconds: BARK_MS.longest / 1000 })}
        </Text>
      </Column>
      <Touchable
        label={t('bark.hold')}
        {...AT_ONCE}
        onPressIn={start}
        onPressOut={stop}
        cancelable={false}
        pressRetentionOffset={DRIFT}
        // A screen reader's double tap cannot hold, so it starts and then stops.
        accessibilityActions={[{ name: 'activate', label: toggleLabel }]}
        onAccessibilityAction={toggle}
        onAccessibilityTap={toggle}
        style={[styles.hold, listening && styles.held]}
        pressedStyle={styles.held}
      >
        <Icon icon={Mic} color={colors.white} size={30} />
      </Touchable>
      <Column grow gap="xs" style={styles.side}>
        <IconButton icon={listening ? Square : CircleDot} label={toggleLabel} onPress={toggle} />
        <Text variant="caption" centred maxFontSizeMultiplier={1.4}>
          {t(listening ? 'bark.tapToStop' : 'bark.tapToStart')}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, paddingBottom: space.stack },
  side: { alignItems: 'center' },
  hold: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.violetFill,
  },
  held: { borderWidth: 4, borderColor: tones.teal.text, backgroundColor: colors.violetPressed },
});
