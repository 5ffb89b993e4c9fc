import { merge } from '../store/apply';
import { defineCommand } from '../store/command';
import { deletedWith } from '../store/records';
import type { Row } from '../store/row';
import type { Draft } from '../store/transaction';

function revived({ table, id, payload: { deletedWith: _gone, ...payload } }: Row): Draft {
  return { table, id, deleted: false, payload };
}

/** Brings back a version of a record and, if that was deleted, all that was deleted with it. */
export const restoreRecord = defineCommand({
  access: 'exempt',
  async run(tx, row: Row) {
    const companions = row.deleted ? await deletedWith(tx.db, row.id) : [];
    await tx.put([row, ...companions].map(revived));
  },
});

/** Merges a backup's rows, of which only the newer ones count, and revives the tombstones in `bringBack`. */
export const restoreRows = defineCommand({
  access: 'exempt',
  overridesArchive: true,
  async run(tx, { pages, bringBack }: { pages: AsyncIterable<Row[]>; bringBack: readonly Row[] }) {
    for await (const rows of pages) await merge(tx.db, rows, { now: tx.now, queue: true });
    await tx.put(bringBack.map(revived));
  },
});
