import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the spare room in its parent. */
  grow?: boolean;
}

export function Column({ gap = 'stack', grow, style, ...props }: Props) {
  return <View style={[gap !== 'none' && { gap: space[gap] }, grow && styles.grow, style]} {...props} />;
}

interface RowProps extends Props {
  wrap?: boolean;
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
  align?: 'center' | 'flex-start' | 'stretch' | 'baseline';
}

export function Row({ gap = 'sm', wrap, spread, align = 'center', style, ...props }: RowProps) {
  return (
    <Column
      gap={gap}
      style={[styles.row, { alignItems: align }, wrap && styles.wrap, spread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
