import { requiredName } from '../domain/inputs';
import { foldName, tidyName } from '../domain/names';
import { listOf } from '../store/database';
import type { Transaction } from '../store/transaction';

export const varietyNameInput = requiredName('Name the variety');

/** Finds each named variety, and creates those that are new. Returns the way to look up an id by name. */
export async function ensureVarieties(
  tx: Transaction,
  names: Iterable<string>,
): Promise<(name: string) => string> {
  const spellings = new Map<string, string>();
  for (const name of new Set(names))
    if (!spellings.has(foldName(name))) spellings.set(foldName(name), tidyName(name));
  const known = await tx.db
    .selectFrom('variety')
    .select(['nameKey', 'id'])
    .where('nameKey', 'in', listOf(spellings.keys()))
    .execute();
  const ids = new Map(known.map(({ nameKey, id }) => [nameKey, id]));
  const fresh = [...spellings].filter(([key]) => !ids.has(key));
  const created = await tx.createMany(
    'variety',
    fresh.map(([, name]) => ({ name })),
  );
  fresh.forEach(([key], index) => ids.set(key, created[index]!));
  return (name) => ids.get(foldName(name))!;
}
