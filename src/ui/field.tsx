import type { ReactElement, ReactNode } from 'react';

import { Column } from './layout';
import { Text, typeStyles } from './text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

/** What every input takes. A form's `field(name)` supplies all but the label and the hint. */
export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  hint?: string;
  /** The input takes the focus whenever this changes to a number above zero. */
  focusRequest?: number;
  /** Called on Enter. */
  onSubmit?: () => void;
  /** Keeps a box from being typed in. */
  readOnly?: boolean;
}

export const useInputStyles = themedStyles((colors) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.tomato, borderWidth: 2 },
  text: { fontSize: typeStyles.body.fontSize, color: colors.ink },
}));

/** An input with its label above it, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  children,
}: {
  label: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="label" tone="tomato" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
