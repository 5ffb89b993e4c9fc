import type { Selectable } from 'kysely';

import { chunks } from '../domain/lists';
import { type Db, listOf, replaceRows } from './database';
import type { LocalTables } from './migrations';
import { keyOf, type Payload, type Row, type StoredRow } from './row';
import { tables } from './tables';

/** Large enough that the cost of a statement vanishes, small enough that the screen gets a turn between two. */
export const ROWS_PER_STATEMENT = 2000;

export const VERSION_COLUMNS = ['tbl', 'id', 'updatedAt', 'deleted', 'payload'] as const;
export const STORED_COLUMNS = [...VERSION_COLUMNS, 'hidden'] as const;

type Columns<Names extends readonly (keyof LocalTables['record'])[]> = Pick<
  Selectable<LocalTables['record']>,
  Names[number]
>;

export function toRow({ tbl, id, updatedAt, deleted, payload }: Columns<typeof VERSION_COLUMNS>): Row {
  return { table: tbl, id, updatedAt, deleted: deleted === 1, payload: JSON.parse(payload) as Payload };
}

export function toStoredRow(record: Columns<typeof STORED_COLUMNS>): StoredRow {
  return { ...toRow(record), hidden: record.hidden === 1 };
}

export function versionValues(row: Row): unknown[] {
  return [row.table, row.id, row.updatedAt, row.deleted, JSON.stringify(row.payload)];
}

/** The versions that this device holds, by `keyOf`. */
export async function loadRows(db: Db, ids: Iterable<string>): Promise<Map<string, StoredRow>> {
  const rows = new Map<string, StoredRow>();
  for (const part of chunks([...ids], ROWS_PER_STATEMENT)) {
    const records = await db
      .selectFrom('record')
      .select(STORED_COLUMNS)
      .where('id', 'in', listOf(part))
      .execute();
    for (const row of records.map(toStoredRow)) rows.set(keyOf(row), row);
  }
  return rows;
}

export function textOrNull(value: unknown): string | null {
  return typeof value === 'string' ? value : null;
}

export function linksOf({ table, deleted, payload }: Pick<Row, 'table' | 'deleted' | 'payload'>): {
  parentId: string | null;
  varietyId: string | null;
  deletedWith: string | null;
} {
  const parent = tables.get(table)?.parent;
  return {
    parentId: parent ? textOrNull(payload[parent]) : null,
    varietyId: textOrNull(payload.varietyId),
    deletedWith: deleted ? textOrNull(payload.deletedWith) : null,
  };
}

export async function storeRows(
  db: Db,
  rows: readonly Row[],
  storedAt: number,
  queued: boolean,
): Promise<void> {
  const columns = [...STORED_COLUMNS, 'storedAt', 'queued', 'parentId', 'varietyId', 'deletedWith'];
  const values = rows.map((row) => {
    const { parentId, varietyId, deletedWith } = linksOf(row);
    return [...versionValues(row), row.deleted, storedAt, queued, parentId, varietyId, deletedWith];
  });
  await replaceRows(db, 'record', columns, values);
}

/** Every row that the device holds, or every row of one table, a page at a time. */
export async function* allRows(db: Db, table?: string): AsyncGenerator<StoredRow[]> {
  for (let after = 0; ;) {
    let page = db
      .selectFrom('record')
      .select([...STORED_COLUMNS, 'rowid'])
      .where('rowid', '>', after);
    if (table) page = page.where('tbl', '=', table);
    const records = await page.orderBy('rowid').limit(ROWS_PER_STATEMENT).execute();
    if (records.length > 0) yield records.map(toStoredRow);
    if (records.length < ROWS_PER_STATEMENT) return;
    after = records[records.length - 1]!.rowid;
  }
}

/** The tombstones of what was deleted along with a record. */
export async function deletedWith(db: Db, id: string): Promise<Row[]> {
  return (await db.selectFrom('record').select(VERSION_COLUMNS).where('deletedWith', '=', id).execute()).map(
    toRow,
  );
}
