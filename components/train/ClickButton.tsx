import PawPrint from 'lucide-react-native/icons/paw-print';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { t } from '@/i18n';
import { Icon } from '../ui/Icon';
import { tint } from '../ui/Panel';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A browser would otherwise report the press 50 ms late. */
const AT_ONCE = { delayPressIn: 0 };

/** Clicks as the finger lands, because timing is what a clicker teaches with. */
export function ClickButton({ onClick }: { onClick(): void }) {
  const size = Math.min(260, 0.26 * useWindowDimensions().height);
  const landed = useRef(false);
  return (
    <View style={[styles.halo, tint('violet')]}>
      <Touchable
        {...AT_ONCE}
        android_disableSound
        label={t('train.clicker.click')}
        onPressIn={() => {
          landed.current = true;
          onClick();
        }}
        // A screen reader presses without a finger landing.
        onPress={() => {
          if (!landed.current) onClick();
          landed.current = false;
        }}
        // A finger that slides off and back must not click again.
        pressRetentionOffset={1000}
        style={[styles.button, { minWidth: size, minHeight: size }]}
        pressedStyle={styles.pressed}
      >
        <Icon icon={PawPrint} color={colors.white} size={size / 4} />
        <Text variant="heading" selectable={false} style={styles.label}>
          {t('train.clicker.click')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', padding: 10, borderRadius: radii.round, borderWidth: 1 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.violetFill,
  },
  pressed: { backgroundColor: colors.violetPressed, transform: [{ scale: 0.97 }] },
  label: { color: colors.white },
});
