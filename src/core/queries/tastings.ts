import { sql } from 'kysely';

import type { Db } from '../store/database';
import { JUDGES_PLANTS } from '../store/tables/journal';

export interface Tastings {
  varietyId: string;
  /** The mean score, or null when there is none. */
  flavour: number | null;
  tastings: number;
  /** How many entries name each problem. */
  problems: Record<string, number>;
}

/** What the journal says of each variety, in one season or all. An entry counts once, however many of its plants it names. */
export async function tastingsByVariety(db: Db, seasonId?: string): Promise<Tastings[]> {
  const { rows } = await sql<Omit<Tastings, 'problems'> & { problems: string }>`
    with said as (
      select distinct entry.rowid, varietyId, flavour, problems
      from entry cross join json_each(plantIds) link cross join plant on plant.id = link.value
      where ${sql.raw(JUDGES_PLANTS)} and ${seasonId === undefined ? sql`true` : sql`entry.seasonId = ${seasonId}`}
    )
    select varietyId, avg(flavour) as flavour, count(flavour) as tastings,
      json_group_array(json(problems)) filter (where problems != '[]') as problems
    from said group by varietyId`.execute(db);
  return rows.map((row) => {
    const problems: Record<string, number> = {};
    for (const problem of (JSON.parse(row.problems) as string[][]).flat())
      problems[problem] = (problems[problem] ?? 0) + 1;
    return { ...row, problems };
  });
}
