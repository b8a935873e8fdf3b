import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, sizes, space, tones } from '@/constants/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends TouchableProps {
  icon?: LucideIcon;
  selected?: boolean;
  /** The words on show, where they differ from the label. */
  text?: string;
}

/** It looks 36 high, inside a full touch target. */
export function Pill({ icon, selected, text, style, ...props }: PillProps) {
  const color = selected ? colors.white : tones.violet.text;
  return (
    <Touchable style={[styles.target, style]} {...props}>
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        {text !== '' && (
          <Text variant="strong" numberOfLines={1} style={[styles.text, { color }]}>
            {text ?? props.label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** Pills that wrap. Their touch targets already part the lines. */
export function PillRow({ style, ...props }: ViewProps) {
  return <Row wrap gap="none" role="group" style={[styles.group, style]} {...props} />;
}

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface ChoiceProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** Lets a second tap take the choice back. */
  onClear?(): void;
}

export function PillChoice<Value>({ label, choices, value, onChange, onClear }: ChoiceProps<Value>) {
  return (
    <PillRow role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const selected = choice.value === value;
        return (
          <Pill
            key={choice.label}
            role="radio"
            aria-checked={selected}
            label={choice.label}
            icon={choice.icon}
            selected={selected}
            onPress={selected && onClear ? onClear : () => onChange(choice.value)}
          />
        );
      })}
    </PillRow>
  );
}

const styles = StyleSheet.create({
  group: { columnGap: space.sm },
  target: { minHeight: sizes.touch, minWidth: sizes.touch, maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.line,
  },
  selected: { backgroundColor: colors.violetFill, borderColor: colors.violetFill },
  text: { fontSize: 14 },
});
