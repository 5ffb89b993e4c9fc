import { groupBy } from '../domain/lists';
import { type Season, seasons } from '../queries/seasons';
import { varietyNames } from '../queries/variety-names';
import type { Db } from '../store/database';
import { type Compared, compareWithEarlier } from './earlier-imports';
import { nearNames } from './near-names';
import { placeInSeasons } from './place-seasons';
import type { Records } from './types';

export interface Preview extends Pick<Compared, 'differing' | 'unchanged'> {
  /** What the file holds for each season, oldest first. */
  seasons: { name: string; isNew: boolean; plants: number; harvests: number; grams: number | null }[];
  rivals: Season[];
  nearNames: { name: string; like: string }[];
}

/** What importing these records would meet in the journal. */
export async function previewImport(
  db: Db,
  { harvests, plantings, seeds }: Records,
  seasonId: string | undefined,
): Promise<Preview> {
  const dated = [...harvests, ...plantings];
  const { targets, rivals } = placeInSeasons(
    dated.map(({ date }) => date),
    await seasons(db),
    seasonId,
  );
  const { differing, unchanged } = await compareWithEarlier(db, harvests);
  const known = (await varietyNames(db)).map(({ name }) => name);
  const bySeason = [...groupBy(dated, ({ date }) => targets.get(date)!)].sort(([a], [b]) => a.year - b.year);
  return {
    differing,
    unchanged,
    rivals,
    nearNames: nearNames(
      [...dated, ...seeds].map(({ variety }) => variety),
      known,
    ),
    seasons: bySeason.map(([{ id, name }, records]) => {
      const weights = records.flatMap((record) =>
        'totalWeightG' in record ? (record.totalWeightG ?? []) : [],
      );
      return {
        name,
        isNew: id === null,
        plants: records.reduce((sum, record) => sum + ('count' in record ? record.count : 0), 0),
        harvests: records.filter((record) => 'totalWeightG' in record).length,
        grams: weights.length > 0 ? weights.reduce((sum, grams) => sum + grams) : null,
      };
    }),
  };
}
