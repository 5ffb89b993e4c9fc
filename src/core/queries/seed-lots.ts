import { seedYear } from '../domain/seed-age';
import type { FruitColor } from '../domain/vocabulary';
import type { Db } from '../store/database';
import type { Shown } from '../store/schema';

export type SeedLot = Shown<'seedLot'> & { varietyName: string; fruitColor: FruitColor | null };

/** Oldest first, with lots of unknown age last. */
export async function seedLots(
  db: Db,
  { id, varietyId }: { id?: string; varietyId?: string } = {},
): Promise<SeedLot[]> {
  let query = db
    .selectFrom('seedLot')
    .innerJoin('variety', 'variety.id', 'varietyId')
    .selectAll('seedLot')
    .select(['name as varietyName', 'fruitColor'])
    .orderBy('sortKey');
  if (id !== undefined) query = query.where('seedLot.id', '=', id);
  if (varietyId !== undefined) query = query.where('varietyId', '=', varietyId);
  return (await query.execute()).sort((a, b) => (seedYear(a) ?? 9999) - (seedYear(b) ?? 9999));
}
