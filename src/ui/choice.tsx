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
  /** Lets a second tap take the choice back, for a value that may be null. */
  optional?: boolean;
}

/** One of a few options, with a label that only screen readers get. */
export function ChoiceChips<Value>({
  label,
  value,
  onChange,
  options,
  optional,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          leading={option.leading}
          checked={option.value === value}
          onPress={() => onChange(optional && option.value === value ? (null as Value) : option.value)}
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

export function capitalised(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** Options for the whole numbers from 1 up. */
export function scoreOptions(highest: number): Option<number>[] {
  return Array.from({ length: highest }, (_, index) => ({ value: index + 1, label: String(index + 1) }));
}

/** Options for a list of plain words, each shown with a capital. */
export function wordOptions<Word extends string>(words: readonly Word[]): Option<Word>[] {
  return words.map((value) => ({ value, label: capitalised(value) }));
}
