import { sql } from 'kysely';

import { type Db, listOf } from './database';
import { linksOf, toStoredRow } from './records';
import type { Row, StoredRow } from './row';

/** Whether storing these versions, or replacing them, can change which tombstones show. */
export async function touchesTombstones(db: Db, versions: readonly Row[]): Promise<boolean> {
  if (versions.some((row) => row.deleted)) return true;
  const linked = new Set(
    versions.map(linksOf).flatMap(({ parentId, varietyId }) => [parentId ?? '', varietyId ?? '']),
  );
  const { rows } = await sql`
    select 1 from record where id in ${listOf(linked)} and +deleted = 1
    union all select 1 from record where deletedWith in ${listOf(versions.map((row) => row.id))}
    limit 1`.execute(db);
  return rows.length > 0;
}

/**
 * Settles which tombstones still show, and returns those that changed. One shows while a record that shows
 * belongs to it or is of its variety, or while the record that it was deleted with shows. So a harvest logged
 * on one device brings back the plant that another deleted, with the whole of its history. The answer depends
 * on the rows alone, not on their order, and writes nothing that syncs.
 */
export async function resolveTombstones(db: Db): Promise<StoredRow[]> {
  const { rows } = await sql<Parameters<typeof toStoredRow>[0]>`
    with recursive held(id) as (
      select id from record gone where deleted = 1 and (
        exists (select 1 from record where parentId = gone.id and deleted = 0)
        or exists (select 1 from record where varietyId = gone.id and deleted = 0)
        or exists (select 1 from record where id = gone.deletedWith and deleted = 0))
      union
      select needed.id from held cross join record child on child.id = held.id
        cross join record needed on needed.id in (child.parentId, child.varietyId) and +needed.deleted = 1
      union
      select record.id from held cross join record on record.deletedWith = held.id
    )
    update record set hidden = 1 - hidden where deleted = 1 and hidden = (id in held)
    returning tbl, id, updatedAt, deleted, payload, hidden`.execute(db);
  return rows.map(toStoredRow);
}
