import { type ComponentRef, type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Field, type FieldProps, useInputStyles } from './field';
import { typeStyles } from './text';
import { useColors } from './theme';

export interface TextFieldProps
  extends FieldProps<string>, Omit<TextInputProps, 'value' | 'onChange' | 'readOnly'> {
  /** Big digits, for figures typed out of doors. */
  large?: boolean;
}

const styles = StyleSheet.create({
  large: { fontSize: typeStyles.figure.fontSize, fontFamily: typeStyles.figure.fontFamily, minHeight: 56 },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});

/** The box alone, for inputs that share one visible label. */
export function TextBox({
  label,
  value,
  onChange,
  error,
  focusRequest,
  onSubmit,
  large,
  style,
  ...props
}: Omit<TextFieldProps, 'hint'>): ReactElement {
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const boxStyles = useInputStyles();
  useEffect(() => {
    if (focusRequest) input.current?.focus();
  }, [focusRequest]);
  return (
    <TextInput
      ref={input}
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={props.multiline ? undefined : onSubmit}
      placeholderTextColor={useColors().muted}
      autoComplete="off"
      {...props}
      style={[
        boxStyles.box,
        boxStyles.text,
        large && styles.large,
        props.multiline && styles.multiline,
        Boolean(error) && boxStyles.invalid,
        style,
      ]}
    />
  );
}

export function TextField({ hint, ...props }: TextFieldProps): ReactElement {
  return (
    <Field label={props.label} error={props.error} hint={hint}>
      <TextBox {...props} />
    </Field>
  );
}
