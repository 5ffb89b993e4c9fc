import type { IsoDate } from '../domain/dates';
import { type PlantList, plantsFromList } from '../domain/plant-list';
import { plantLabels } from '../queries/plants';
import { defineCommand } from '../store/command';
import { createPlants } from './plants';
import { placeLast } from './walk-order';

export const addManyPlants = defineCommand({
  access: 'gated',
  async run(
    tx,
    {
      seasonId,
      regionId,
      transplantDate,
      ...list
    }: PlantList & { seasonId: string; regionId: string | null; transplantDate: IsoDate | null },
  ) {
    const plants = plantsFromList(list, await plantLabels(tx.db, seasonId));
    return createPlants(
      tx,
      seasonId,
      plants.map((plant) => ({ ...plant, regionId, transplantDate })),
    );
  },
});

/** Moves plants to the end of a region, in the order given. */
export const movePlants = defineCommand({
  access: 'gated',
  async run(
    tx,
    { seasonId, ids, regionId }: { seasonId: string; ids: readonly string[]; regionId: string | null },
  ) {
    await tx.updateMany(
      'plant',
      ids.map((id) => ({ id, regionId })),
    );
    await placeLast(tx, seasonId, ids);
  },
});
