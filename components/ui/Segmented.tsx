import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@/constants/theme';
import type { Choice } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Switches between sections of a screen, rather than setting a value. */
  tabs?: boolean;
}

export function Segmented<Value>({ label, choices, value, onChange, tabs }: Props<Value>) {
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const selected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            label={choice.label}
            role={tabs ? 'tab' : 'radio'}
            {...{ [tabs ? 'aria-selected' : 'aria-checked']: selected }}
            onPress={() => onChange(choice.value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text variant="strong" centred style={[styles.text, selected && styles.selectedText]}>
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  target: { flexGrow: 1, minHeight: sizes.touch, minWidth: sizes.control, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.control - 3,
  },
  selected: { backgroundColor: colors.violetFill },
  text: { fontSize: 14, color: colors.supporting },
  selectedText: { color: colors.white },
});
