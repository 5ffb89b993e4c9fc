import { sql } from 'kysely';

import { formatDate, type IsoDate } from '../domain/dates';
import type { FruitColor } from '../domain/vocabulary';
import type { Db } from '../store/database';
import { type Totals, totals } from './figures';
import { harvestById } from './harvests';
import { type Highlight, highlights } from './highlights';
import { gallery } from './media';
import { plantDetail } from './plants';
import { seasonVarieties, type VarietyInSeason } from './season-figures';

const TOP_VARIETIES = 3;
const PHOTOS_OFFERED = 11;

export interface Wrap {
  totals: Totals;
  varietyCount: number;
  top: VarietyInSeason[];
  awards: Highlight[];
  /** Those that it could show, best first: the awards', the season's own, and then its plants'. */
  photoIds: string[];
}

export async function seasonWrap(db: Db, seasonId: string): Promise<Wrap> {
  const varieties = await seasonVarieties(db, seasonId);
  const awards = await highlights(db, seasonId);
  const { rows: photos } = await sql<{ id: string }>`
    select id from media where kind = 'photo' and ownerId in (select ${seasonId} union all select id from plant where seasonId = ${seasonId})
    order by ownerType = 'season' desc, date desc, createdAt desc limit ${PHOTOS_OFFERED}`.execute(db);
  return {
    totals: await totals(db, { seasonId }),
    varietyCount: varieties.length,
    top: varieties.filter(({ grams }) => grams).slice(0, TOP_VARIETIES),
    awards,
    photoIds: [...awards.flatMap(({ photoId }) => photoId ?? []), ...photos.map(({ id }) => id)].slice(
      0,
      PHOTOS_OFFERED,
    ),
  };
}

export interface Post extends Pick<Totals, 'grams' | 'fruit' | 'heaviestFruitG'> {
  title: string;
  subtitle: string;
  colors: (FruitColor | null)[];
  photoIds: string[];
}

export interface PostSubject {
  harvestId?: string;
  plantId?: string;
  /** With `date`, all that was picked on that day. */
  seasonId?: string;
  date?: IsoDate;
}

async function dayPost(db: Db, seasonId: string, date: IsoDate): Promise<Post | null> {
  const { rows } = await sql<
    Pick<Post, 'grams' | 'fruit' | 'heaviestFruitG'> & { colors: string; harvests: number }
  >`
    select count(*) as harvests, sum(totalWeightG) as grams, sum(fruitCount) as fruit, max(heaviestFruitG) as heaviestFruitG, json_group_array(distinct fruitColor) as colors
    from plant cross join harvest on plantId = plant.id join variety on variety.id = varietyId where seasonId = ${seasonId} and date = ${date}`.execute(
    db,
  );
  const [day] = rows;
  return day?.harvests
    ? {
        ...day,
        title: 'The day’s picking',
        subtitle: formatDate(date),
        colors: JSON.parse(day.colors) as Post['colors'],
        photoIds: [],
      }
    : null;
}

export async function post(
  db: Db,
  { harvestId, plantId, seasonId, date }: PostSubject,
): Promise<Post | null> {
  if (seasonId && date) return dayPost(db, seasonId, date);
  const harvest = harvestId ? await harvestById(db, harvestId) : null;
  const plant = await plantDetail(db, harvest?.plantId ?? plantId ?? '');
  if (!plant) return null;
  const photos = await gallery(db, { ownerType: 'plant', ownerId: plant.id }, PHOTOS_OFFERED);
  const shared = {
    title: plant.varietyName,
    colors: [plant.fruitColor],
    photoIds: photos.map(({ id }) => id),
  };
  if (!harvest)
    return {
      ...(await totals(db, { plantId: plant.id })),
      ...shared,
      subtitle: `${plant.pooled ? 'All plants' : 'One plant'}, ${plant.season.name}`,
    };
  return {
    ...shared,
    subtitle: `Picked ${formatDate(harvest.date)}`,
    grams: harvest.totalWeightG,
    fruit: harvest.fruitCount,
    heaviestFruitG: harvest.heaviestFruitG,
  };
}
