import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { OverlayContent, OverlayOutlet } from '../ui/Overlay';
import { Feedback } from './Feedback';

/** What surrounds every screen. */
export function Frame({ children }: { children: ReactNode }) {
  return (
    <OverlayContent value={<Feedback />}>
      <View role="main" style={styles.frame}>
        {children}
        <OverlayOutlet />
      </View>
    </OverlayContent>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, backgroundColor: colors.page } });
