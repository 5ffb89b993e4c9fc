import type { LocalTables } from './migrations';
import type { PlantTotal } from './plant-totals';
import type { DerivedOf, FieldsOf, TableName } from './tables';

/** SQLite has no booleans or lists: a flag reads as 0 or 1, and a list as JSON text. */
type Column<Value> = [Value] extends [boolean] ? 0 | 1 : [Value] extends [unknown[]] ? string : Value;

/** A record as queries see it: not deleted, with twins as one. */
export type Shown<Name extends TableName> = {
  [Field in keyof FieldsOf<Name>]: Column<FieldsOf<Name>[Field]>;
} & DerivedOf<Name> & { id: string; updatedAt: number };

export type Schema = { [Name in TableName]: Shown<Name> } & LocalTables & {
    plantTotal: PlantTotal;
    /** Lists only the twins that go by another's id. */
    alias: { id: string; canonicalId: string };
  };
