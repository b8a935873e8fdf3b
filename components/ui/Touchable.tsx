import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader calls this control. */
  label: string;
  onPress?: () => unknown;
  style?: ViewProps['style'];
  pressedStyle?: ViewProps['style'];
}

interface Props extends Omit<TouchableProps, 'label'> {
  /** Null when all the words inside the control should be read out as its name. */
  label: string | null;
}

/** The base of every control. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  style,
  pressedStyle = styles.pressed,
  ...props
}: Props) {
  return (
    <Pressable
      role={role}
      aria-label={label ?? undefined}
      onPress={onPress && (() => void onPress())}
      style={({ pressed }) => [style, pressed && pressedStyle, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
