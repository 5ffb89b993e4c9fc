import { sql } from 'kysely';

import type { Db } from '../store/database';
import { toRow, VERSION_COLUMNS } from '../store/records';
import type { Payload, Row } from '../store/row';

export const KEPT_DAYS = 30;
export const KEPT_MS = KEPT_DAYS * 86_400_000;

/** The tables that hold what a grower typed, and what each is called. */
export const RECORD_NAMES: Record<string, string> = {
  season: 'Season',
  region: 'Region',
  plant: 'Plant',
  harvest: 'Harvest',
  entry: 'Journal entry',
  variety: 'Variety',
  seedLot: 'Seed lot',
  highlight: 'Award',
  verdict: 'Verdict',
  recipe: 'Recipe',
  media: 'Photo or recording',
};

export interface Restorable {
  row: Row;
  at: number;
  /** The name of the plant, variety or season that it belongs to. */
  owner: string | null;
  /** For a version that a sync replaced, the one that stands now. */
  current: Payload | null;
}

const OWNER = sql<
  string | null
>`(select coalesce(owner.payload ->> 'label', owner.payload ->> 'name', owner.payload ->> 'title')
  from record owner where owner.id = coalesce(record.parentId, record.varietyId))`.as('owner');

/** What was deleted in the last 30 days, and the versions that a sync replaced, latest first. */
export async function recentlyDeleted(db: Db, now: number): Promise<Restorable[]> {
  const typed = Object.keys(RECORD_NAMES);
  const deleted = await db
    .selectFrom('record')
    .select([...VERSION_COLUMNS, 'storedAt as at', OWNER])
    .where(sql<boolean>`deleted = 1 and hidden = 1 and +deletedWith is null`)
    .where('storedAt', '>', now - KEPT_MS)
    .where(sql`+tbl`, 'in', typed)
    .execute();
  const replaced = await db
    .selectFrom('replaced')
    .innerJoin('record', (join) =>
      join.onRef('record.id', '=', 'replaced.id').onRef('record.tbl', '=', 'replaced.tbl'),
    )
    .select([
      ...VERSION_COLUMNS.map((column) => `replaced.${column}` as const),
      'replacedAt as at',
      'record.payload as current',
      OWNER,
    ])
    .where('replacedAt', '>', now - KEPT_MS)
    .where('replaced.tbl', 'in', typed)
    .where(sql<boolean>`replaced.deleted = 0 and record.deleted = 0 and replaced.payload != record.payload`)
    .execute();
  return [
    ...deleted.map(({ at, owner, ...record }) => ({ row: toRow(record), at, owner, current: null })),
    ...replaced.map(({ at, owner, current, ...record }) => ({
      row: toRow(record),
      at,
      owner,
      current: JSON.parse(current) as Payload,
    })),
  ].sort((a, b) => b.at - a.at);
}
