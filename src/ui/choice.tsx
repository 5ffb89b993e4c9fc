import type { ReactElement, ReactNode } from 'react';

import { Chip } from './chip';
import { Field, type FieldProps } from './field';
import { Row } from './layout';

export interface Option<Value> {
  value: Value;
  label: string;
  leading?: ReactNode;
}

interface ChoiceProps<Value> extends FieldProps<Value> {
  options: readonly Option<Value>[];
}

/** One of a few options, with a label that only screen readers get. */
export function ChoiceChips<Value>({ label, value, onChange, options }: ChoiceProps<Value>): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          leading={option.leading}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

export function ChoiceField<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <Field label={props.label} error={props.error} hint={props.hint}>
      <ChoiceChips {...props} />
    </Field>
  );
}

/** Options for a list of plain words, each shown with a capital. */
export function wordOptions<Word extends string>(words: readonly Word[]): Option<Word>[] {
  return words.map((value) => ({ value, label: value.charAt(0).toUpperCase() + value.slice(1) }));
}
