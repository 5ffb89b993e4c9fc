import { groupBy } from '../domain/lists';
import { compareText } from '../domain/names';
import type { Db } from './database';
import type { Payload } from './row';
import type { Canonical } from './table';
import type { AnyTable } from './tables';

/** A record whose payload has been read by its table's schema. */
export interface Reading {
  id: string;
  updatedAt: number;
  fields: Payload;
}

/** From the id of each twin that goes by another's id, to that id. */
export type Aliases = Map<string, string>;

export async function loadAliases(db: Db): Promise<Aliases> {
  const rows = await db.selectFrom('alias').select(['id', 'canonicalId']).execute();
  return new Map(rows.map(({ id, canonicalId }) => [id, canonicalId]));
}

export function canonicalIn(aliases: Aliases): Canonical {
  return (id) => aliases.get(id) ?? id;
}

/** The id, and those of all its twins. */
export function twinIds(aliases: Aliases, id: string): string[] {
  const canonicalId = canonicalIn(aliases)(id);
  return [canonicalId, ...[...aliases].filter(([, to]) => to === canonicalId).map(([from]) => from)];
}

/** The latest twin's fields, with its gaps filled from the others and all of their words kept. */
function blend(table: AnyTable, latestFirst: Reading[]): Payload {
  const fields: Payload = {};
  for (const name of table.fieldNames) {
    const values = latestFirst.map((twin) => twin.fields[name]).filter((value) => value !== null);
    const joiner = table.twinTexts?.[name];
    fields[name] =
      joiner && values.length > 1
        ? [...new Set(values.flatMap((text) => String(text).split(joiner)))].join(joiner)
        : (values[0] ?? null);
  }
  return fields;
}

/** Reads each group of twins as one record, under the least of their ids, and adds the others to `aliases`. */
export function mergeTwins(table: AnyTable, readings: Reading[], aliases: Aliases): Reading[] {
  const canonical = canonicalIn(aliases);
  const groups = groupBy(readings, ({ fields }) => table.twinKey?.(fields, canonical));
  return [...groups.values()].map((twins) => {
    if (twins.length === 1) return twins[0]!;
    const [id, ...others] = twins.map((twin) => twin.id).sort(compareText) as [string, ...string[]];
    for (const other of others) aliases.set(other, id);
    twins.sort((a, b) => b.updatedAt - a.updatedAt || compareText(a.id, b.id));
    return { id, updatedAt: twins[0]!.updatedAt, fields: blend(table, twins) };
  });
}
