import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Frame as RealFrame } from '@/components/shell/Frame';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, sizes, space, tones } from '@/constants/theme';
import { LoadMonthButton } from '@/dev/demo/LoadMonthButton';

/** Keeps a strip over every screen, so that no sample answer passes for a real one. */
export function Frame({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={{ ...insets, top: insets.top + sizes.touch }}>
      <RealFrame>
        {children}
        <View style={[styles.strip, { paddingTop: insets.top }]}>
          <Row spread style={styles.row}>
            <Text variant="capitals" tone="amber">
              Demo answers
            </Text>
            <LoadMonthButton />
          </Row>
        </View>
      </RealFrame>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderColor: tones.amber.outline,
    backgroundColor: colors.sheet,
  },
  row: { height: sizes.touch, paddingHorizontal: space.gutter },
});
