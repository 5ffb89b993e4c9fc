import { sql } from 'kysely';

import type { Db } from '../store/database';
import type { Shown } from '../store/schema';

export type Season = Shown<'season'>;

/** Latest first. */
export function seasons(db: Db): Promise<Season[]> {
  return db
    .selectFrom('season')
    .selectAll()
    .orderBy('startDate', 'desc')
    .orderBy('nameKey', 'desc')
    .execute();
}

/** The season that this device shows: the one chosen, or failing that the latest one that is open. */
export async function selectedSeason(db: Db, chosenId: string | null): Promise<Season | null> {
  const season = await db
    .selectFrom('season')
    .selectAll()
    .orderBy(
      sql`id is coalesce((select canonicalId from alias where alias.id = ${chosenId}), ${chosenId})`,
      'desc',
    )
    .orderBy('status')
    .orderBy('startDate', 'desc')
    .limit(1)
    .executeTakeFirst();
  return season ?? null;
}
