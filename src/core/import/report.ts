import { roundTo } from '../domain/numbers';
import { harvestWeeks, mostProlific, performanceBy, totals } from '../queries/figures';
import { seasons } from '../queries/seasons';
import { varietyNames } from '../queries/variety-names';
import type { Db } from '../store/database';

/** What the app's own queries say of a journal: its seasons that have plants or harvests, oldest first. */
export async function journalReport(db: Db): Promise<{ seasons: object[]; seedLots: number }> {
  const nameOf = new Map((await varietyNames(db)).map(({ id, name }) => [id, name]));
  const reports: object[] = [];
  for (const { id: seasonId, year } of (await seasons(db)).reverse()) {
    const { plants, harvests, grams, fruit } = await totals(db, { seasonId });
    if (plants + harvests === 0) continue;
    const varieties = await performanceBy(db, ['varietyId'], { seasonId });
    const weeks = (await harvestWeeks(db, { seasonId })).filter((week) => week.grams !== null);
    reports.push({
      year,
      plants,
      harvests,
      grams,
      fruit,
      mostProlific: nameOf.get(mostProlific(varieties)?.varietyId ?? '') ?? null,
      varieties: Object.fromEntries(
        varieties
          .map(({ varietyId, daysToMaturity: days, ...variety }) => [
            nameOf.get(varietyId),
            {
              plants: variety.plants,
              harvests: variety.harvests,
              grams: variety.grams,
              daysToMaturity: days && roundTo(days, 1),
            },
          ])
          .sort(),
      ),
      gramsByWeek: Object.fromEntries(weeks.map((week) => [week.monday, week.grams])),
    });
  }
  return { seasons: reports, seedLots: (await db.selectFrom('seedLot').select('id').execute()).length };
}
