import { defineCommand } from '../store/command';
import { deletedWith } from '../store/records';
import type { Row } from '../store/row';
import type { Draft } from '../store/transaction';

export function revived({ table, id, payload: { deletedWith: _gone, ...payload } }: Row): Draft {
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
