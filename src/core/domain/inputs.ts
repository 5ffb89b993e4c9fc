import * as v from 'valibot';

import { isDate } from './dates';
import { tidyName } from './names';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTES_LENGTH = 20_000;

export function requiredName(whenEmpty: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(tidyName),
    v.nonEmpty(whenEmpty),
    v.maxLength(MAX_NAME_LENGTH, `Keep it to ${MAX_NAME_LENGTH} characters`),
  );
}

/** Free text that may be left out. Blank text is stored as null. */
export function optionalText(
  maxLength: number = MAX_NOTES_LENGTH,
): v.NullishSchema<v.GenericSchema<string, string | null>, null> {
  const text = v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(maxLength, `Keep it to ${maxLength.toLocaleString('en')} characters`),
    v.transform((typed) => typed || null),
  );
  return v.nullish(text, null);
}

export const dateInput: v.GenericSchema<string> = v.pipe(
  v.string('Choose a date'),
  v.check(isDate, 'Choose a date'),
  v.check((date) => date >= '1900' && date < '2200', 'Check the year of this date'),
);

export const optionalDate = v.nullish(dateInput, null);

export function wholeNumber(min: number, max: number, message: string): v.GenericSchema<number> {
  return v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));
}
