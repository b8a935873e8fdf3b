import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { t } from '@/i18n';
import type { DateTimeFieldProps } from './DateTimeField.props';
import { Field, inputStyles } from './Field';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const STORED = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const SHOWN = { date: 'd MMMM yyyy', time: 'HH:mm' };

/** The phone's own picker: wheels under the field on iOS, a dialog on Android. */
export function DateTimeField({
  mode,
  value,
  onChange,
  min,
  max,
  optional,
  yearFirst,
  ...field
}: DateTimeFieldProps) {
  const [openedAt, setOpenedAt] = useState<Date | null>(null);
  const chosen = value ? parseISO(mode === 'date' ? value : `2000-01-01T${value}`) : null;
  const inline = Platform.OS === 'ios';

  function toggle() {
    Keyboard.dismiss();
    const now = new Date();
    setOpenedAt(openedAt ? null : now);
    // Wheels report nothing until they turn, so what they first show is the value.
    if (inline && !openedAt && !value) onChange(format(now, STORED[mode]));
  }

  function clear() {
    setOpenedAt(null);
    onChange(null);
  }

  return (
    <Field {...field}>
      <Row>
        <Touchable
          label={field.label}
          aria-valuetext={chosen ? format(chosen, SHOWN[mode]) : t('common.notSet')}
          onPress={toggle}
          style={[inputStyles.box, styles.box, field.error ? inputStyles.invalid : null]}
        >
          <Text tone={chosen ? undefined : 'plain'}>
            {chosen ? format(chosen, SHOWN[mode]) : t('common.notSet')}
          </Text>
        </Touchable>
        {optional && chosen && (
          <IconButton icon={X} label={t('common.clear', { field: field.label })} onPress={clear} />
        )}
      </Row>
      {openedAt && (
        <DateTimePicker
          mode={mode}
          value={chosen ?? openedAt}
          display={inline ? 'spinner' : 'default'}
          themeVariant="dark"
          startOnYearSelection={yearFirst}
          minimumDate={min ? parseISO(min) : undefined}
          maximumDate={max ? parseISO(`${max}T23:59`) : undefined}
          onDismiss={() => setOpenedAt(null)}
          onValueChange={(_event, date) => {
            if (!inline) setOpenedAt(null);
            onChange(format(date, STORED[mode]));
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ box: { flex: 1, justifyContent: 'center' } });
