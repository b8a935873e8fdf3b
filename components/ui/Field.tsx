import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, fonts, radii, sizes, space, tones } from '@/constants/theme';
import { useAnnounce } from './announce';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label over any input, and its error or hint under it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  useAnnounce(error);
  return (
    <Column gap="sm">
      <Text variant="capitals">{label}</Text>
      {children}
      {error ? (
        <Text variant="supporting" tone="red" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="supporting">{hint}</Text>
      ) : null}
    </Column>
  );
}

export function TextField({
  label,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: FieldProps & ComponentProps<typeof TextInput>) {
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.caption}
        selectionColor={tones.violet.text}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputStyles.box,
          inputStyles.text,
          props.multiline && inputStyles.multiline,
          focused && inputStyles.focused,
          error ? inputStyles.invalid : null,
          style,
        ]}
        {...props}
      />
    </Field>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.panel,
  },
  text: { fontFamily: fonts.regular, fontSize: 16, color: colors.text },
  multiline: { minHeight: 132, paddingVertical: space.stack, textAlignVertical: 'top' },
  focused: {
    borderColor: tones.violet.text,
    outlineColor: tones.violet.text,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: tones.red.text, outlineColor: tones.red.text },
});
