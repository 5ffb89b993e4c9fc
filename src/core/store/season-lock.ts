import { sql } from 'kysely';

import { Refused } from '../domain/refusal';
import { type Db, listOf } from './database';
import { linksOf, textOrNull } from './records';
import type { Row } from './row';

function archivedMessage(seasonName: string): string {
  return `The ${seasonName} season is archived. Reopen it to make changes.`;
}

/** Refuses when any of these versions is, or belongs to, an archived season. */
export async function refuseIfArchived(db: Db, versions: readonly Row[]): Promise<void> {
  const owners = new Set(
    versions.flatMap((row) =>
      row.table === 'season' ? row.id : (textOrNull(row.payload.seasonId) ?? linksOf(row).parentId ?? []),
    ),
  );
  if (owners.size === 0) return;
  const { rows } = await sql<{ name: string }>`
    with recursive above(id) as (
      select * from ${listOf(owners)}
      union select parentId from above cross join record using (id) where parentId is not null
    )
    select name from season where status = 'archived'
      and id in (select coalesce(canonicalId, above.id) from above left join alias using (id))
    limit 1`.execute(db);
  if (rows[0]) throw new Refused({ kind: 'seasonArchived', message: archivedMessage(rows[0].name) });
}
