import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, use, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { dateAt, formatDate, type IsoDate, noonOn } from '@/core/domain/dates';

import { IconButton } from './button';
import { Field, type FieldProps, useInputStyles } from './field';
import { Row } from './layout';
import { Text } from './text';
import { SchemeContext, useColors } from './theme';
import { Touchable } from './touchable';

/** The value is empty when no date is chosen. */
export interface DateFieldProps extends FieldProps<IsoDate> {
  optional?: boolean;
}

export function DateField({ label, value, onChange, error, hint, optional }: DateFieldProps): ReactElement {
  const [picking, setPicking] = useState(false);
  const styles = useInputStyles();
  const colors = useColors();
  const scheme = use(SchemeContext);
  const shown = value ? formatDate(value) : 'Not set';
  const calendar = {
    mode: 'date',
    value: value ? noonOn(value) : new Date(),
    onValueChange: (_event: unknown, picked: Date): void => onChange(dateAt(picked.getTime())),
  } as const;

  function toggle(): void {
    Keyboard.dismiss();
    // As a component, Android's dialog would go back to `value` at each render.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(calendar);
    // The iOS calendar opens with today marked, and reports no change when today is tapped.
    if (!picking && !value) onChange(dateAt(Date.now()));
    setPicking(!picking);
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <Row>
        <Touchable
          label={`${label}, ${shown}`}
          onPress={toggle}
          style={[styles.box, Boolean(error) && styles.invalid, { flex: 1 }]}
        >
          <Text tone={value ? 'ink' : 'muted'}>{shown}</Text>
        </Touchable>
        {optional && value !== '' && (
          <IconButton
            label={`Clear ${label}`}
            icon={X}
            onPress={() => {
              setPicking(false);
              onChange('');
            }}
          />
        )}
      </Row>
      {/* The iOS calendar also reports each turn of its month wheel, so it stays open until tapped shut. */}
      {picking && (
        <DateTimePicker {...calendar} display="inline" accentColor={colors.tomato} themeVariant={scheme} />
      )}
    </Field>
  );
}
