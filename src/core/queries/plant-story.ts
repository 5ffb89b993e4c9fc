import type { Db } from '../store/database';
import { type Performance, performanceBy } from './figures';
import { harvestLog, type LoggedHarvest } from './harvests';
import { gallery, type GalleryPhoto } from './media';
import { type PlantDetail, plantDetail } from './plants';

/** How many of its harvests a plant's page opens with. */
export const FIRST_HARVESTS = 5;

export interface PlantStory {
  plant: PlantDetail;
  figures: Performance;
  photos: GalleryPhoto[];
  /** The latest ones. */
  harvests: LoggedHarvest[];
}

export async function plantStory(db: Db, plantId: string, harvestLimit: number): Promise<PlantStory | null> {
  const plant = await plantDetail(db, plantId);
  return (
    plant && {
      plant,
      figures: (await performanceBy(db, ['plantId'], { plantId }))[0]!,
      photos: await gallery(db, { ownerType: 'plant', ownerId: plantId }),
      harvests: await harvestLog(db, { plantId }, harvestLimit),
    }
  );
}
