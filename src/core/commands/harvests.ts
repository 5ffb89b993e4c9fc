import { harvestCheck, type HarvestInput, typedHeaviest } from '../domain/harvest';
import { found } from '../domain/refusal';
import { harvestById } from '../queries/harvests';
import { defineCommand } from '../store/command';

export const logHarvest = defineCommand({
  access: 'gated',
  run: async (tx, { plantId, ...harvest }: HarvestInput & { plantId: string }) =>
    tx.create('harvest', { plantId, ...harvestCheck()(harvest) }),
});

export const editHarvest = defineCommand({
  access: 'gated',
  async run(tx, { id, ...changes }: Partial<HarvestInput> & { id: string }) {
    const current = found(await harvestById(tx.db, id), 'harvest');
    // An imported harvest isn't made to gain the figure that it never had.
    const check = harvestCheck({ count: current.fruitCount === null, weight: current.totalWeightG === null });
    await tx.update('harvest', {
      id,
      ...check({ ...current, heaviestFruitG: typedHeaviest(current), ...changes }),
    });
  },
});

export const deleteHarvest = defineCommand({
  access: 'exempt',
  run: (tx, id: string) => tx.remove('harvest', id),
});
