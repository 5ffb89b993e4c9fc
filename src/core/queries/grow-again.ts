import { sql } from 'kysely';

import { groupBy } from '../domain/lists';
import type { Db } from '../store/database';
import type { Shown } from '../store/schema';
import { type Performance, performanceBy, plantsIn } from './figures';
import { type Tastings, tastingsByVariety } from './tastings';
import type { Verdict } from './verdicts';

export interface Contender
  extends Performance, Tastings, Pick<Shown<'variety'>, 'name' | 'fruitColor' | 'fruitType'> {
  /** From first harvest to last, both counted. Over several seasons, it is the mean of those that had a harvest. */
  pickingDays: number | null;
  verdict: Verdict | null;
}

async function pickingWindows(
  db: Db,
  seasonId?: string,
): Promise<{ varietyId: string; days: number | null }[]> {
  const { rows } = await sql<{ varietyId: string; days: number | null }>`
    select varietyId, avg(days) as days from (
      select varietyId, julianday(max(lastPicked)) - julianday(min(firstPicked)) + 1 as days
      from plant join plantTotal on plantId = plant.id where ${plantsIn({ seasonId })} group by seasonId, varietyId
    ) group by varietyId`.execute(db);
  return rows;
}

/** Each variety grown in a season, or ever, with the figures for deciding on it. In order of name. */
export async function contenders(db: Db, inSeason: string | null): Promise<Contender[]> {
  const seasonId = inSeason ?? undefined;
  const byVariety = <Item extends { varietyId: string }>(items: Item[]): Map<string, Item[]> =>
    groupBy(items, (item) => item.varietyId);
  const overall = byVariety(await performanceBy(db, ['varietyId'], { seasonId }));
  const windows = byVariety(await pickingWindows(db, seasonId));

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
      pickingDays: windows.get(id)?.[0]?.days ?? null,
      verdict: verdicts.get(id)?.[0] ?? null,
    })),
  );
}
