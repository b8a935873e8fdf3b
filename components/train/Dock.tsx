import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { Column } from '../ui/Layout';

/** Sits under a pane's scrolling content, so the way to stop a sound is always in reach. */
export function Dock({ children }: { children: ReactNode }) {
  return (
    <Column gap="sm" style={styles.dock}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  dock: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.stack,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.sheet,
  },
});
