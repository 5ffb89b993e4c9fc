import * as v from 'valibot';

export type Payload = Record<string, unknown>;

/** One version of one record: what is stored, synced and backed up. */
export interface Row {
  table: string;
  id: string;
  updatedAt: number;
  /** A tombstone. It keeps its payload, so that it can be restored. */
  deleted: boolean;
  payload: Payload;
}

/** A row as this device holds it. */
export interface StoredRow extends Row {
  /** False for a tombstone that still shows, because something live depends on it. */
  hidden: boolean;
}

export function keyOf(row: Pick<Row, 'table' | 'id'>): string {
  return `${row.table}/${row.id}`;
}

function content(row: Row): string {
  return `${row.deleted ? 0 : 1}${JSON.stringify(row.payload)}`;
}

/** The merge rule: the later version wins, and content breaks a tie alike on every device. */
export function supersedes(row: Row, other: Row): boolean {
  return row.updatedAt === other.updatedAt ? content(row) > content(other) : row.updatedAt > other.updatedAt;
}

/** Always later than the version it replaces, so that a device with a slow clock can still edit. */
export function stamp(now: number, previous: Row | undefined): number {
  return previous ? Math.max(now, previous.updatedAt + 1) : now;
}

/** The latest instant that a date can hold. */
const LATEST_STAMP = 8.64e15;

/** The shape of a row that comes from outside. Its payload may hold anything. */
export const rowSchema: v.GenericSchema<unknown, Row> = v.object({
  table: v.string(),
  id: v.string(),
  updatedAt: v.pipe(v.number(), v.integer(), v.minValue(-LATEST_STAMP), v.maxValue(LATEST_STAMP)),
  deleted: v.boolean(),
  payload: v.custom<Payload>(
    (payload) => typeof payload === 'object' && payload !== null && !Array.isArray(payload),
  ),
});
