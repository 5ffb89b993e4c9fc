import { foldName } from '../domain/names';
import type { Db } from '../store/database';
import { once } from './cells';
import type { HarvestRecord } from './types';

export interface Earlier {
  id: string;
  fruitCount: number | null;
  totalWeightG: number | null;
  heaviestFruitG: number | null;
}

interface Keyed {
  record: HarvestRecord;
  importKey: string;
  /** Its place among the file's harvests. */
  place: number;
}

export interface Compared {
  fresh: Keyed[];
  /** `importKey` is the one to use if it is added beside the earlier harvest. */
  differing: (Keyed & { earlier: Earlier })[];
  unchanged: number;
}

/** A figure that the file lacks, and the grower has since filled in, is no difference. */
function agrees(record: HarvestRecord, earlier: Earlier): boolean {
  return (['fruitCount', 'totalWeightG', 'heaviestFruitG'] as const).every(
    (name) => record[name] === null || record[name] === earlier[name],
  );
}

/** An imported harvest is known by its variety, its plant's label, its date and its place among such rows that day. */
export async function compareWithEarlier(db: Db, records: readonly HarvestRecord[]): Promise<Compared> {
  const rows =
    records.length === 0
      ? []
      : await db
          .selectFrom('harvest')
          .innerJoin('plant', 'plant.id', 'plantId')
          .innerJoin('variety', 'variety.id', 'varietyId')
          .select(['harvest.id', 'importKey', 'nameKey', 'fruitCount', 'totalWeightG', 'heaviestFruitG'])
          .where('importKey', 'is not', null)
          .execute();
  // By the name that it came under, and by the name that its variety has now.
  const earlierOf = new Map<string, Earlier>([
    ...rows.map((row) => [row.nameKey + row.importKey!.slice(row.importKey!.indexOf('\n')), row] as const),
    ...rows.map((row) => [row.importKey!, row] as const),
  ]);
  const fold = once(foldName);
  const places = new Map<string, number>();
  const claimed = new Set<Earlier>();
  const compared: Compared = { fresh: [], differing: [], unchanged: 0 };
  for (const [place, record] of records.entries()) {
    const day = `${fold(record.variety)}\n${fold(record.label)}\n${record.date}`;
    places.set(day, (places.get(day) ?? 0) + 1);
    const importKey = `${day}\n${places.get(day)}`;
    const addedKey = `${importKey}\n${record.fruitCount} ${record.totalWeightG}`;
    const earlier = earlierOf.get(addedKey) ?? earlierOf.get(importKey);
    if (!earlier || claimed.has(earlier)) compared.fresh.push({ record, importKey, place });
    else if (agrees(record, earlier)) compared.unchanged++;
    else compared.differing.push({ record, importKey: addedKey, place, earlier });
    if (earlier) claimed.add(earlier);
  }
  return compared;
}
