import { daysBetween } from '../domain/dates';
import { groupBy } from '../domain/lists';
import type { Db } from '../store/database';
import type { Shown } from '../store/schema';
import { type Performance, performanceBy } from './figures';
import { type Tastings, tastingsByVariety } from './tastings';
import type { Verdict } from './verdicts';

export interface Contender
  extends Performance, Tastings, Pick<Shown<'variety'>, 'name' | 'fruitColor' | 'fruitType'> {
  /** From first harvest to last, both counted. Over several seasons, it is the mean of those that had a harvest. */
  pickingDays: number | null;
  verdict: Verdict | null;
}

function meanPickingDays(seasons: readonly Performance[]): number | null {
  const spans = seasons.flatMap(({ firstHarvestDate: first, lastHarvestDate: last }) =>
    first && last ? daysBetween(first, last) + 1 : [],
  );
  return spans.length > 0 ? spans.reduce((sum, days) => sum + days) / spans.length : null;
}

/** Each variety grown in a season, or ever, with the figures for deciding on it. In order of name. */
export async function contenders(db: Db, seasonId?: string): Promise<Contender[]> {
  const byVariety = <Item extends { varietyId: string }>(items: Item[]): Map<string, Item[]> =>
    groupBy(items, (item) => item.varietyId);
  const overall = byVariety(await performanceBy(db, ['varietyId'], { seasonId }));
  const yearly =
    seasonId === undefined ? byVariety(await performanceBy(db, ['varietyId', 'seasonId'])) : overall;
  const tasted = byVariety(await tastingsByVariety(db, seasonId));
  const verdicts = byVariety(await db.selectFrom('verdict').selectAll().execute());
  const varieties = await db
    .selectFrom('variety')
    .select(['id', 'name', 'fruitColor', 'fruitType'])
    .orderBy('sortKey')
    .execute();
  return varieties.flatMap(({ id, ...variety }) =>
    (overall.get(id) ?? []).map((performance) => ({
      ...variety,
      ...performance,
      ...(tasted.get(id)?.[0] ?? { flavour: null, tastings: 0, problems: {} }),
      pickingDays: meanPickingDays(yearly.get(id) ?? []),
      verdict: verdicts.get(id)?.[0] ?? null,
    })),
  );
}
