import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, type Tone, tones } from '@/constants/theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  detail?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Turns the chevron into a spinner. */
  busy?: boolean;
  /** Sits at the far end, in place of the chevron. */
  children?: ReactNode;
}

/** A row of a `RowsPanel`. With `onPress` the whole row is the control. */
export function ListRow({ detail, icon, tone, busy, children, ...props }: Props) {
  const chevron = busy ? (
    <ActivityIndicator aria-hidden color={tones.violet.text} />
  ) : (
    <Icon icon={ChevronRight} size={18} />
  );
  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone} />}
      <Column grow gap="none">
        <Text>{props.label}</Text>
        {detail ? <Text variant="supporting">{detail}</Text> : null}
      </Column>
      {children ?? (props.onPress && chevron)}
    </>
  );
  if (!props.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-busy={busy} style={styles.row} {...props} label={null}>
      {content}
    </Touchable>
  );
}

export function SwitchRow({
  on,
  onChange,
  ...props
}: Props & { on: boolean; onChange(on: boolean): unknown }) {
  return (
    <ListRow role="switch" aria-checked={on} onPress={() => onChange(!on)} {...props}>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.stack,
    paddingVertical: space.stack,
  },
  track: {
    width: 48,
    padding: 2,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.line,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.violetFill, backgroundColor: colors.violetFill },
  thumb: { width: 22, height: 22, borderRadius: radii.round, backgroundColor: colors.white },
});
