import * as v from 'valibot';

/** Maps the id of a twin to the id that its group goes by. */
export type Canonical = (id: string) => string;

type Entries = Record<string, v.GenericSchema>;
type Fields<E extends Entries> = { [Name in keyof E]: v.InferOutput<E[Name]> };

/** What one kind of record holds, and how it reads. docs/architecture.md explains each part. */
export interface Table<F, Derived> {
  /** The payload's shape. It is lenient, because a newer release may have written the row. */
  schema: v.GenericSchema<unknown, F>;
  fieldNames: string[];
  /** The field that names what this record belongs to: it is deleted with that, and keeps that from going. */
  parent?: keyof F & string;
  /** Columns of the read model that are worked out from the payload. */
  derived?: { [Name in keyof Derived]: (fields: F) => Derived[Name] };
  /** The columns of each, which may be followed by ` where ` and the rows that it is limited to. */
  indexes?: string[];
  /** Records with the same key are twins, made apart from each other, and read as one. */
  twinKey?: (fields: F, canonical: Canonical) => string;
  /** Text fields in which twins keep each other's words, and what joins them. */
  twinTexts?: { [Name in keyof F]?: string };
  /** How a deleted record reads while something live still needs it. */
  whenHeld?: Partial<F>;
}

export function defineTable<E extends Entries, Derived = object>(
  fields: E,
  options: Omit<Table<Fields<E>, Derived>, 'schema' | 'fieldNames'> = {},
): Table<Fields<E>, Derived> {
  const schema = v.object(fields) as v.GenericSchema<unknown, Fields<E>>;
  return { schema, fieldNames: Object.keys(fields), ...options };
}

function or<T, const Otherwise>(
  schema: v.GenericSchema<unknown, T>,
  otherwise: Otherwise,
): v.GenericSchema<unknown, T | Otherwise> {
  return v.fallback(
    v.optional(schema as v.GenericSchema<unknown, T | Otherwise>, () => otherwise),
    () => otherwise,
  ) as v.GenericSchema<unknown, T | Otherwise>;
}

/** The kinds of field. All but `text` and `number` read as a default when absent or not understood. */
export const field = {
  text: v.string(),
  number: v.number(),
  optionalText: or(v.string(), null),
  optionalNumber: or(v.number(), null),
  flag: or(v.boolean(), false),
  /** Milliseconds since 1970. */
  instant: or(v.number(), 0),
  list: or(v.array(v.string()), [] as string[]),
  oneOf: <const T extends string, const Otherwise extends T | null>(
    options: readonly T[],
    otherwise: Otherwise,
  ): v.GenericSchema<unknown, T | Otherwise> => or(v.picklist(options), otherwise),
};
