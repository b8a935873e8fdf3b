import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, space, tones } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { fill: colors.violetFill, pressed: colors.violetPressed, edge: 'transparent', ink: colors.white },
  secondary: { fill: colors.panel, pressed: colors.line, edge: colors.line, ink: tones.violet.text },
  quiet: { fill: 'transparent', pressed: colors.pressed, edge: 'transparent', ink: tones.violet.text },
  danger: { fill: colors.redFill, pressed: colors.redPressed, edge: 'transparent', ink: colors.white },
  dangerOutline: {
    fill: tones.red.wash,
    pressed: tones.red.outline,
    edge: tones.red.outline,
    ink: tones.red.text,
  },
};

interface Props extends TouchableProps {
  variant?: keyof typeof LOOKS;
  icon?: LucideIcon;
  busy?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

export function Button({ variant = 'primary', icon, busy, grow, onPress, style, ...props }: Props) {
  const { fill, pressed, edge, ink } = LOOKS[variant];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: edge },
        variant === 'quiet' && styles.quiet,
        grow && styles.grow,
        style,
      ]}
      pressedStyle={{ backgroundColor: pressed }}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon icon={icon} color={ink} size={18} />
      )}
      <Text variant="strong" centred style={{ color: ink }}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.stack,
    paddingVertical: space.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  quiet: { minHeight: sizes.touch },
  grow: { flex: 1 },
});
