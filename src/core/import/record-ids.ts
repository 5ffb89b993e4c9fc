import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Transaction } from '../store/transaction';
import type { Records } from './types';

/** Hashing every row of a long file would take a phone several seconds. */
const MOST_HASHED = 500;

export function digest(value: unknown): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(value)))).slice(0, 20);
}

function outline<Item>(items: readonly Item[]): [number, Item[]] {
  const step = Math.ceil(items.length / MOST_HASHED);
  return [items.length, items.filter((_, index) => index % step === 0)];
}

/**
 * How the ids of an import's records begin. It comes from the file, so two devices that each import it before they
 * sync make the same records. A journal that has met the file already gets new ids, and nothing is overwritten.
 */
export async function idStem(tx: Transaction, { harvests, plantings, seeds }: Records): Promise<string> {
  const sum = harvests.reduce((total, each) => total + (each.totalWeightG ?? 0) + (each.fruitCount ?? 0), 0);
  const stem = digest([sum, outline(harvests), outline(plantings), outline(seeds)]);
  const met = await tx.db
    .selectFrom('record')
    .select('id')
    .where('id', '>', stem)
    .where('id', '<', `${stem}~`)
    .limit(1)
    .executeTakeFirst();
  return met ? digest(tx.newId()) : stem;
}
