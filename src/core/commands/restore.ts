import { defineCommand } from '../store/command';
import { toRow, VERSION_COLUMNS } from '../store/records';
import type { Row } from '../store/row';
import type { Draft } from '../store/transaction';

export function revived({ table, id, payload: { deletedWith: _gone, ...payload } }: Row): Draft {
  return { table, id, deleted: false, payload };
}

/** Brings back a version of a record and, if that was deleted, all that was deleted with it. */
export const restoreRecord = defineCommand({
  access: 'exempt',
  async run(tx, row: Row) {
    const companions = row.deleted ? await tx.db.selectFrom('record').select(VERSION_COLUMNS).where('deletedWith', '=', row.id).execute() : [];
    await tx.put([row, ...companions.map(toRow)].map(revived));
  },
});
