import { sql } from 'kysely';
import * as v from 'valibot';

import { dateAt, type IsoDate } from '../domain/dates';
import { found } from '../domain/refusal';
import { apply } from './apply';
import { type Db, listOf } from './database';
import { shownPayload } from './read-model';
import { loadRows, STORED_COLUMNS, toStoredRow } from './records';
import { keyOf, type Payload, type Row, stamp, type StoredRow } from './row';
import { refuseIfArchived } from './season-lock';
import { type FieldsOf, type TableName, tables } from './tables';
import { loadAliases, twinIds } from './twins';

/** A version of a row that has yet to be stamped. */
export type Draft = Omit<Row, 'updatedAt'>;

/** A new record's fields. Those that can be empty may be left out, and `createdAt` is filled in. */
export type NewRecord<Name extends TableName> = Partial<FieldsOf<Name>> & {
  [
    F in keyof FieldsOf<Name> as F extends 'createdAt'
      ? never
      : FieldsOf<Name>[F] extends string | number
        ? F
        : never
  ]: FieldsOf<Name>[F];
} & { id?: string };

export type Patch<Name extends TableName> = Partial<FieldsOf<Name>> & { id: string };

/** What a command changes the journal with. Each call takes effect at once for the reads that follow it. */
export interface Transaction {
  db: Db;
  now: number;
  today: IsoDate;
  newId(): string;
  /** Returns the id. Giving the id of an existing record replaces the fields that this release knows. */
  create<Name extends TableName>(table: Name, record: NewRecord<Name>): Promise<string>;
  createMany<Name extends TableName>(table: Name, records: readonly NewRecord<Name>[]): Promise<string[]>;
  /** Changes only the fields given, on the record and on its twins. */
  update<Name extends TableName>(table: Name, patch: Patch<Name>): Promise<void>;
  updateMany<Name extends TableName>(table: Name, patches: readonly Patch<Name>[]): Promise<void>;
  /** Deletes a record with all that belongs to it. */
  remove(table: TableName, id: string): Promise<void>;
  /** Writes whole versions as they are, for undoing and restoring. */
  put(drafts: readonly Draft[]): Promise<void>;
}

export interface TransactionOptions {
  now: number;
  newId: () => string;
  checkSeasonLock: boolean;
  /** Told of each row before it changes. */
  onWrite?: (row: Row, previous: StoredRow | undefined) => void;
}

/** Marks the tombstone of a record whose making was undone: nothing brings it back, and no list offers it. */
export const UNDONE = 'undo';

function definedFields(fields: object): Payload {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

async function shownBelow(db: Db, ids: string[]): Promise<StoredRow[]> {
  const records = await db
    .withRecursive(
      'below(id)',
      () => sql<{ id: string }>`(
      select * from ${listOf(ids)}
      union select record.id from below cross join record on parentId = below.id where hidden = 0)`,
    )
    .selectFrom('record')
    .select(STORED_COLUMNS)
    .where('id', 'in', sql<string>`below`)
    .where('hidden', '=', 0)
    .execute();
  return records.map(toStoredRow);
}

export function createTransaction(
  db: Db,
  { now, newId, checkSeasonLock, onWrite }: TransactionOptions,
): Transaction {
  async function write(drafts: readonly Draft[], previous: Map<string, StoredRow>): Promise<void> {
    const rows: Row[] = [];
    const touched: Row[] = [];
    for (const { table, id, deleted, payload } of new Map(
      drafts.map((draft) => [keyOf(draft), draft]),
    ).values()) {
      const held = previous.get(keyOf({ table, id }));
      if (held?.deleted === deleted && JSON.stringify(held.payload) === JSON.stringify(payload)) continue;
      const row = { table, id, updatedAt: stamp(now, held), deleted, payload };
      onWrite?.(row, held);
      rows.push(row);
      if (held) touched.push(held);
    }
    if (checkSeasonLock) await refuseIfArchived(db, [...rows, ...touched]);
    await apply(db, rows, previous, { now, queue: true });
  }

  const tx: Transaction = {
    db,
    now,
    today: dateAt(now),
    newId,

    create: async (table, record) => (await tx.createMany(table, [record]))[0]!,
    async createMany(table, records) {
      const { schema } = tables.get(table)!;
      const previous = await loadRows(
        db,
        records.flatMap((record) => record.id ?? []),
      );
      const drafts = records.map((record, index): Draft => {
        const id = record.id ?? newId();
        const held = previous.get(keyOf({ table, id }));
        // Records made together keep their order.
        const fields = v.parse(schema, { createdAt: now + index, ...definedFields(record) });
        return { table, id, deleted: false, payload: held ? { ...shownPayload(held), ...fields } : fields };
      });
      await write(drafts, previous);
      return drafts.map((draft) => draft.id);
    },

    update: (table, patch) => tx.updateMany(table, [patch]),
    async updateMany(table, patches) {
      const aliases = tables.get(table)!.twinKey ? await loadAliases(db) : new Map<string, string>();
      const edits = patches.flatMap(({ id, ...fields }) =>
        twinIds(aliases, id).map((twinId) => ({ id: twinId, fields })),
      );
      const previous = await loadRows(
        db,
        edits.map((edit) => edit.id),
      );
      const drafts = edits.map(({ id, fields }): Draft => {
        const held = found(previous.get(keyOf({ table, id })), 'record');
        return { table, id, deleted: false, payload: { ...shownPayload(held), ...definedFields(fields) } };
      });
      await write(drafts, previous);
    },

    async remove(table, id) {
      const aliases = await loadAliases(db);
      const rootId = twinIds(aliases, id)[0]!;
      const rows = await shownBelow(db, twinIds(aliases, id));
      const drafts = rows.map((row): Draft => {
        const { deletedWith: _earlier, ...payload } = row.payload;
        const isRoot = row.id === rootId && row.table === table;
        return {
          table: row.table,
          id: row.id,
          deleted: true,
          payload: isRoot ? payload : { ...payload, deletedWith: rootId },
        };
      });
      await write(drafts, new Map(rows.map((row) => [keyOf(row), row])));
    },

    put: async (drafts) =>
      write(
        drafts,
        await loadRows(
          db,
          drafts.map((draft) => draft.id),
        ),
      ),
  };
  return tx;
}
