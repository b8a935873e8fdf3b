import type { FieldProps } from './Field';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** yyyy-MM-dd for a date, HH:mm for a time. */
  value: string | null;
  /** Null when cleared, and in a browser while it is half typed. */
  onChange(value: string | null): void;
  min?: string;
  max?: string;
  optional?: boolean;
  /** Opens on the list of years. */
  yearFirst?: boolean;
}
