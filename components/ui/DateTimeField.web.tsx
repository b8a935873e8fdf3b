import { colors, fonts, radii, sizes, space, tones } from '@/constants/theme';
import type { DateTimeFieldProps } from './DateTimeField.props';
import { Field } from './Field';

export function DateTimeField({ mode, value, onChange, min, max, label, hint, error }: DateTimeFieldProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value || null)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: sizes.control,
          padding: `0 ${space.md}px`,
          border: `1px solid ${error ? tones.red.text : colors.fieldEdge}`,
          borderRadius: radii.control,
          outlineColor: tones.violet.text,
          background: colors.panel,
          color: value ? colors.text : colors.caption,
          colorScheme: 'dark',
          font: `16px ${fonts.regular}`,
        }}
      />
    </Field>
  );
}
