import { createRegions } from '../commands/regions';
import { placeLast } from '../commands/walk-order';
import { labelCounter } from '../domain/labels';
import { groupBy } from '../domain/lists';
import { foldName } from '../domain/names';
import { regions, UNASSIGNED } from '../queries/garden';
import type { NewRecord, Transaction } from '../store/transaction';
import { once } from './cells';
import { digest } from './record-ids';
import type { HarvestRecord, PlantingRecord } from './types';

export type VarietyOf = (name: string) => { id: string; name: string };

type Plant = NewRecord<'plant'> & { id: string };

export interface SeasonPlants {
  /** Adds those of a planting's plants that the season doesn't have yet. */
  plant(planting: PlantingRecord): void;
  /** The plant that a harvest goes to, which is added if need be. */
  plantFor(harvest: HarvestRecord): string;
  /** Stores what was added, and returns how many plants that was. */
  save(): Promise<number>;
}

async function ensureRegions(
  tx: Transaction,
  seasonId: string,
  names: readonly string[],
): Promise<(name: string) => string | null> {
  const ids = new Map<string, string | null>(
    (await regions(tx.db, seasonId)).map(({ id, name }) => [foldName(name), id]),
  );
  for (const none of ['', UNASSIGNED]) ids.set(foldName(none), null);
  const fresh = [...groupBy(new Set(names), foldName)].filter(([key]) => !ids.has(key));
  (
    await createRegions(
      tx,
      seasonId,
      fresh.map(([, spellings]) => spellings[0]!),
    )
  ).forEach((id, index) => ids.set(fresh[index]![0], id));
  return (name) => ids.get(foldName(name)) ?? null;
}

/** A pooled record whose variety turns out to have just one plant hands its harvests to that plant. */
async function unpool(tx: Transaction, pooledId: string, plantId: string): Promise<void> {
  const harvests = await tx.db.selectFrom('harvest').select('id').where('plantId', '=', pooledId).execute();
  await tx.updateMany(
    'harvest',
    harvests.map(({ id }) => ({ id, plantId })),
  );
}

/** Matches a file's rows with one season's plants. */
export async function seasonPlants(
  tx: Transaction,
  seasonId: string,
  regionNames: readonly string[],
  varietyOf: VarietyOf,
  idStem: string,
): Promise<SeasonPlants> {
  const regionIdOf = await ensureRegions(tx, seasonId, regionNames);
  const stored = await tx.db
    .selectFrom('plant')
    .select(['id', 'label', 'varietyId', 'regionId', 'transplantDate', 'pooled'])
    .where('seasonId', '=', seasonId)
    .execute();
  const plants = stored.map((plant): Plant => ({ ...plant, seasonId, pooled: plant.pooled === 1 }));
  const fold = once(foldName);
  const real = groupBy(
    plants.filter(({ pooled }) => !pooled),
    (plant) => plant.varietyId,
  );
  const pools = new Map(plants.filter(({ pooled }) => pooled).map((plant) => [plant.varietyId, plant]));
  const labelled = groupBy(plants, (plant) => fold(plant.label));
  const nextLabel = labelCounter(plants.map(({ label }) => label));
  const unclaimed = groupBy(
    plants.filter(({ pooled }) => !pooled),
    (plant) => `${plant.varietyId} ${plant.transplantDate}`,
  );
  const added: Plant[] = [];
  const completed: (Partial<Plant> & { id: string })[] = [];

  function add(variety: string, fields: Omit<Plant, 'id' | 'seasonId' | 'varietyId'>): Plant {
    const { id: varietyId, name } = varietyOf(variety);
    const id = `${idStem}-${digest([fold(name), fields.label, Boolean(fields.pooled)])}`;
    const plant = { ...fields, id, seasonId, varietyId };
    added.push(plant);
    labelled.set(fold(plant.label), [...(labelled.get(fold(plant.label)) ?? []), plant]);
    if (plant.pooled) pools.set(plant.varietyId, plant);
    else (real.get(plant.varietyId) ?? real.set(plant.varietyId, []).get(plant.varietyId)!).push(plant);
    return plant;
  }
  const withLabel = (label: string, variety: string): Plant | undefined =>
    labelled.get(fold(label))?.find((plant) => !variety || plant.varietyId === varietyOf(variety).id);

  return {
    plant({ variety, label, region, count, transplantDate, died, notes }) {
      const { id: varietyId, name } = varietyOf(variety);
      const facts = { regionId: regionIdOf(region), transplantDate, died, notes };
      const same = label && count === 1 ? withLabel(label, variety) : undefined;
      if (same)
        return void (
          same.transplantDate ||
          added.includes(same) ||
          completed.push({
            id: same.id,
            transplantDate,
            regionId: same.regionId ?? facts.regionId,
            died: died || undefined,
          })
        );
      const already =
        label && count === 1
          ? 0
          : (unclaimed.get(`${varietyId} ${transplantDate}`)?.splice(0, count).length ?? 0);
      for (let made = already; made < count; made++)
        add(variety, { ...facts, label: label && count === 1 ? label : nextLabel(`${label || name} `) });
    },
    plantFor({ variety, label, region }) {
      const known = label ? withLabel(label, variety) : undefined;
      if (known) return known.id;
      const { id: varietyId, name } = varietyOf(variety);
      if (label) return add(variety, { label, regionId: regionIdOf(region) }).id;
      const own = real.get(varietyId) ?? [];
      return (
        own.length === 1
          ? own[0]!
          : (pools.get(varietyId) ?? add(variety, { label: `${name} (all plants)`, pooled: true }))
      ).id;
    },
    async save() {
      await tx.createMany('plant', added);
      await tx.updateMany('plant', completed);
      await placeLast(
        tx,
        seasonId,
        added.map(({ id }) => id),
      );
      for (const pool of stored.filter(({ pooled }) => pooled)) {
        const [only, other] = real.get(pool.varietyId) ?? [];
        if (!only || other || !added.includes(only)) continue;
        await unpool(tx, pool.id, only.id);
        if (!(await tx.db.selectFrom('media').select('id').where('ownerId', '=', pool.id).executeTakeFirst()))
          await tx.remove('plant', pool.id);
      }
      return added.filter(({ pooled }) => !pooled).length;
    },
  };
}
