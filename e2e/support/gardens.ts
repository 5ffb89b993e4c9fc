import { logHarvest } from '../../src/core/commands/harvests';
import { growGarden } from '../../src/core/sample/grow-garden';
import type { TestJournal } from '../../src/testing/test-journal';

/** A1, a Brandywine planted on 1 May with 900 g on 20 July, and A2, a Sungold with nothing yet. */
export async function twoPlants(journal: TestJournal) {
  const seasonId = await journal.season('2026');
  const plantId = await journal.plant(seasonId, 'A1', 'Brandywine', { transplantDate: '2026-05-01' });
  await journal.plant(seasonId, 'A2', 'Sungold');
  await journal.must(logHarvest, {
    plantId,
    date: '2026-07-20',
    fruitCount: 3,
    totalWeightG: 900,
    heaviestFruitG: 400,
    notes: '=SUM(A1), "ripe"\nand sweet',
  });
  return { seasonId, plantId };
}

export const threeSeasons = (journal: TestJournal) =>
  journal.must(growGarden, { seed: 3, lastYear: 2026, seasons: 3, plants: 20, harvests: 600, entries: 120 });
