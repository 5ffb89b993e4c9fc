import { type RawBuilder, sql } from 'kysely';

import type { IsoDate } from '../domain/dates';
import type { Db } from '../store/database';

/** Which plants to add up. With nothing set, it is every plant ever grown. */
export interface Scope {
  seasonId?: string;
  varietyId?: string;
  plantId?: string;
  seedLotId?: string;
}

/** Null means unknown: there were harvests, but none with that figure. */
export interface Totals {
  /** Dead and fruitless plants count. A pooled record doesn't. */
  plants: number;
  harvests: number;
  grams: number | null;
  fruit: number | null;
  unweighed: number;
  uncounted: number;
  averageFruitG: number | null;
  heaviestFruitG: number | null;
}

export interface Performance extends Totals {
  seasons: number;
  deaths: number;
  /** Null when no plants are known. Harvests from a season with no known plants are left out. */
  gramsPerPlant: number | null;
  /** The mean over the `maturityPlants` whose transplant came no later than their first harvest. */
  daysToMaturity: number | null;
  maturityPlants: number;
  firstHarvestDate: IsoDate | null;
  lastHarvestDate: IsoDate | null;
}

const TOTALS = sql`
  count(*) filter (where not pooled) as plants,
  coalesce(sum(harvests), 0) as harvests,
  iif(sum(harvests) > 0, round(sum(grams), 3), 0) as grams,
  iif(sum(harvests) > 0, sum(fruit), 0) as fruit,
  coalesce(sum(unweighed), 0) as unweighed,
  coalesce(sum(uncounted), 0) as uncounted,
  1.0 * sum(pairedGrams) / sum(pairedFruit) as averageFruitG,
  max(heaviestFruitG) as heaviestFruitG`;

/** A condition on the table `plant`. */
export function plantsIn({ plantId, ...columns }: Scope): RawBuilder<boolean> {
  const conditions = Object.entries({ ...columns, id: plantId })
    .filter(([, id]) => id !== undefined)
    .map(([column, id]) => sql`plant.${sql.id(column)} = ${id}`);
  return sql<boolean>`${sql.join([sql`true`, ...conditions], sql` and `)}`;
}

export async function totals(db: Db, scope: Scope): Promise<Totals> {
  const { rows } = await sql<Totals>`
    select ${TOTALS} from plant left join plantTotal on plantId = plant.id where ${plantsIn(scope)}`.execute(
    db,
  );
  return rows[0]!;
}

type Grouping = 'seasonId' | 'varietyId' | 'plantId';

/** Totals for each season, variety or plant in the scope. */
export async function totalsBy<Key extends Grouping>(
  db: Db,
  key: Key,
  scope: Scope = {},
): Promise<(Totals & Record<Key, string> & { seasons: number })[]> {
  const column = sql.ref(key === 'plantId' ? 'plant.id' : key);
  const { rows } = await sql<Totals & Record<Key, string> & { seasons: number }>`
    select ${column} as ${sql.id(key)}, count(distinct seasonId) as seasons, ${TOTALS}
    from plant left join plantTotal on plantId = plant.id where ${plantsIn(scope)} group by ${column}`.execute(
    db,
  );
  return rows;
}

/** Totals, with yield per plant and timing, for each combination of the keys that has plants in the scope. */
export async function performanceBy<Key extends Grouping>(
  db: Db,
  keys: readonly [Key, ...Key[]],
  scope: Scope = {},
): Promise<(Performance & Record<Key, string>)[]> {
  const columns = sql.join(keys.map((key) => sql.id(key)));
  const siblings = sql`from plant sibling
    where sibling.seasonId = plant.seasonId and sibling.varietyId = plant.varietyId and not sibling.pooled`;
  const { rows } = await sql<Performance & Record<Key, string>>`
    with grown as materialized (
      select plant.id as plantId, seasonId, varietyId, pooled, died,
        harvests, grams, fruit, unweighed, uncounted, pairedGrams, pairedFruit, heaviestFruitG, firstPicked, lastPicked,
        iif(pooled, exists (select 1 ${siblings}), true) as hasPlants,
        iif(pooled, (select min(sibling.transplantDate) ${siblings}), transplantDate) as planted
      from plant left join plantTotal on plantTotal.plantId = plant.id where ${plantsIn(scope)}
    )
    select ${columns}, ${TOTALS},
      count(distinct seasonId) as seasons,
      count(*) filter (where died and not pooled) as deaths,
      iif(sum(harvests) filter (where hasPlants) > 0, 1.0 * sum(grams) filter (where hasPlants), 0.0)
        / count(*) filter (where not pooled) as gramsPerPlant,
      avg(julianday(firstPicked) - julianday(planted)) filter (where firstPicked >= planted) as daysToMaturity,
      count(*) filter (where firstPicked >= planted) as maturityPlants,
      min(firstPicked) as firstHarvestDate,
      max(lastPicked) as lastHarvestDate
    from grown group by ${columns}`.execute(db);
  return rows;
}

export interface Week {
  monday: IsoDate;
  grams: number | null;
  harvests: number;
}

/** The weeks that have harvests, in order. */
export async function harvestWeeks(db: Db, scope: Scope): Promise<Week[]> {
  const { rows } = await sql<Week>`
    select date(day, 'weekday 0', '-6 days') as monday, round(sum(grams), 3) as grams, sum(harvests) as harvests
    from (
      select date as day, sum(totalWeightG) as grams, count(*) as harvests
      from plant cross join harvest on plantId = plant.id where ${plantsIn(scope)} group by date
    ) group by monday having monday is not null order by monday`.execute(db);
  return rows;
}

/** The variety with the most weight per plant, of one season's varieties. */
export function mostProlific<Variety extends Pick<Performance, 'gramsPerPlant'>>(
  varieties: readonly Variety[],
): Variety | null {
  return varieties.reduce<Variety | null>(
    (best, variety) => ((variety.gramsPerPlant ?? 0) > (best?.gramsPerPlant ?? 0) ? variety : best),
    null,
  );
}
