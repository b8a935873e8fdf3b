import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '@/constants/theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: LucideIcon;
  filled?: boolean;
}

export function IconButton({ icon, filled, style, ...props }: Props) {
  return (
    <Touchable style={[styles.button, filled && styles.filled, style]} {...props}>
      <Icon icon={icon} color={filled ? colors.white : undefined} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.iconButton,
    backgroundColor: colors.panel,
  },
  filled: { backgroundColor: colors.violetFill },
});
