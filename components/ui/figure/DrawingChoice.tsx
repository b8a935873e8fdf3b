import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, tones } from '@/constants/theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DogFigure } from './DogFigure';

interface Props<Value> {
  label: string;
  drawings: {
    value: Value;
    label: string;
    detail?: string;
    figure: Omit<ComponentProps<typeof DogFigure>, 'width'>;
  }[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  /** Four to a row, rather than two. */
  small?: boolean;
}

/** A choice between drawings of the figure. */
export function DrawingChoice<Value extends string>({
  label,
  drawings,
  value,
  onChange,
  small,
}: Props<Value>) {
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={label}>
      {drawings.map((drawing) => {
        const selected = drawing.value === value;
        return (
          <Touchable
            key={drawing.value}
            role="radio"
            aria-checked={selected}
            label={drawing.label}
            accessibilityHint={drawing.detail}
            onPress={() => onChange(drawing.value)}
            style={[styles.tile, small ? styles.small : styles.large, selected && styles.selected]}
          >
            <DogFigure {...drawing.figure} width={small ? 58 : 108} />
            <Text variant={small ? 'caption' : 'strong'} centred style={styles.label}>
              {drawing.label}
            </Text>
            {drawing.detail && (
              <Text variant="caption" tone="plain" centred>
                {drawing.detail}
              </Text>
            )}
            {selected && (
              <View style={styles.tick}>
                <Icon icon={CircleCheck} size={small ? 14 : 18} />
              </View>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  small: { paddingVertical: space.sm, minWidth: 64 },
  large: { flexBasis: '40%', padding: space.sm },
  selected: { borderColor: tones.violet.text, backgroundColor: colors.pressed },
  label: { marginTop: space.xs, color: colors.text },
  tick: { position: 'absolute', top: 6, left: 6 },
});
