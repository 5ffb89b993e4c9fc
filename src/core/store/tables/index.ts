import type { Payload } from '../row';
import type { Table } from '../table';
import { entitlement } from './entitlements';
import { ordering, plant, region, season } from './garden';
import { harvest } from './harvests';
import { highlight } from './highlights';
import { entry } from './journal';
import { media } from './media';
import { receipt, uploadPolicy } from './receipts';
import { recipe } from './recipes';
import { seedLot, variety } from './varieties';
import { verdict } from './verdicts';

// Tables with twins come before the tables that refer to them: the read model is refreshed in this order.
const definitions = {
  season,
  variety,
  region,
  highlight,
  verdict,
  plant,
  ordering,
  harvest,
  seedLot,
  entry,
  recipe,
  media,
  receipt,
  uploadPolicy,
  entitlement,
};

type Definitions = typeof definitions;
export type TableName = keyof Definitions;
export type FieldsOf<Name extends TableName> = Definitions[Name] extends Table<infer F, infer _D> ? F : never;
export type DerivedOf<Name extends TableName> =
  Definitions[Name] extends Table<infer _F, infer D> ? D : never;

export type AnyTable = Table<Payload, Payload>;

/** By name. A row of any other table comes from a newer release, and is kept and passed on. */
export const tables = new Map(Object.entries(definitions)) as unknown as ReadonlyMap<string, AnyTable>;
