import { sql } from 'kysely';

import type { Db } from '../store/database';
import type { Shown } from '../store/schema';
import { canonicalId } from './canonical-id';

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
    .orderBy(sql`id is ${canonicalId(chosenId)}`, 'desc')
    .orderBy('status')
    .orderBy('startDate', 'desc')
    .limit(1)
    .executeTakeFirst();
  return season ?? null;
}

export async function seasonById(db: Db, id: string): Promise<Season | null> {
  return (
    (await db.selectFrom('season').selectAll().where('id', '=', canonicalId(id)).executeTakeFirst()) ?? null
  );
}
