import type { IsoDate } from '../domain/dates';
import { type Db, listOf } from '../store/database';
import type { Shown } from '../store/schema';
import { readSetting } from '../store/settings';
import { garden, type GardenRegion } from './garden';

export const ROUND_SETTING = 'round';

/** What is on the keypad's three lines. */
export interface Typed {
  fruitCount: string;
  totalWeightG: string;
  heaviestFruitG: string;
}

/** A picking round under way on this device. */
export interface Round {
  seasonId: string;
  date: IsoDate;
  /** The plants to visit, in walk order. */
  plantIds: string[];
  /** The place in `plantIds`. Past its end, the round is at its summary. */
  at: number;
  /** By plant, the harvest that this round logged. */
  harvestIds: Record<string, string>;
  /** Figures not yet saved, for the plant at hand. */
  typed: Typed | null;
}

async function currentRound(db: Db, seasonId: string): Promise<Round | null> {
  const round = await readSetting<Round>(db, ROUND_SETTING);
  return round?.seasonId === seasonId ? round : null;
}

export interface RoundTally {
  harvests: Shown<'harvest'>[];
  grams: number;
  fruit: number;
}

/** The round's harvests that are still in the journal, with their sums. */
export async function roundTally(db: Db, seasonId: string): Promise<RoundTally> {
  const ids = Object.values((await currentRound(db, seasonId))?.harvestIds ?? {});
  const rows = await db
    .selectFrom('harvest')
    .selectAll()
    .select(({ fn }) => [
      fn.sum<number>('totalWeightG').over().as('grams'),
      fn.sum<number>('fruitCount').over().as('fruit'),
    ])
    .where('id', 'in', listOf(ids))
    .execute();
  return { harvests: rows, grams: rows[0]?.grams ?? 0, fruit: rows[0]?.fruit ?? 0 };
}

export async function roundOpening(
  db: Db,
  seasonId: string,
): Promise<{ regions: GardenRegion[]; stored: Round | null }> {
  return { regions: await garden(db, seasonId), stored: await currentRound(db, seasonId) };
}
