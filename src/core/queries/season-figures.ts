import type { FruitColor } from '../domain/vocabulary';
import type { Db } from '../store/database';
import {
  harvestWeeks,
  type Performance,
  performanceBy,
  type Totals,
  totals,
  totalsBy,
  type Week,
} from './figures';
import { type Season, seasons } from './seasons';
import { varietyNames } from './variety-names';

export interface VarietyInSeason extends Performance {
  varietyId: string;
  name: string;
  fruitColor: FruitColor | null;
}

export interface SeasonFigures {
  totals: Totals;
  weeks: Week[];
  varieties: VarietyInSeason[];
}

/** Heaviest first, and then by name. */
export async function seasonVarieties(db: Db, seasonId: string): Promise<VarietyInSeason[]> {
  const figures = new Map(
    (await performanceBy(db, ['varietyId'], { seasonId })).map((row) => [row.varietyId, row]),
  );
  const named = await varietyNames(db, seasonId);
  return named
    .flatMap(({ id, name, fruitColor }) => (figures.has(id) ? { ...figures.get(id)!, name, fruitColor } : []))
    .sort((a, b) => (b.grams ?? -1) - (a.grams ?? -1));
}

export async function seasonFigures(db: Db, seasonId: string): Promise<SeasonFigures> {
  return {
    totals: await totals(db, { seasonId }),
    weeks: await harvestWeeks(db, { seasonId }),
    varieties: await seasonVarieties(db, seasonId),
  };
}

/** Latest first. A season with no plants has no totals. */
export async function seasonsWithTotals(db: Db): Promise<(Season & { totals: Totals | undefined })[]> {
  const totalsOf = new Map((await totalsBy(db, 'seasonId')).map((row) => [row.seasonId, row]));
  return (await seasons(db)).map((season) => ({ ...season, totals: totalsOf.get(season.id) }));
}

/** Oldest first. */
export async function comparedSeasons(db: Db, ids: readonly string[]): Promise<(Season & SeasonFigures)[]> {
  const compared: (Season & SeasonFigures)[] = [];
  for (const season of await seasons(db))
    if (ids.includes(season.id)) compared.unshift({ ...season, ...(await seasonFigures(db, season.id)) });
  return compared;
}
