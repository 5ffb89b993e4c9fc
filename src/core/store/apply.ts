import { chunks } from '../domain/lists';
import { type Db, replaceRows } from './database';
import { refreshReadModel } from './read-model';
import { loadRows, ROWS_PER_STATEMENT, storeRows, VERSION_COLUMNS, versionValues } from './records';
import { keyOf, type Row, supersedes } from './row';
import { resolveTombstones, touchesTombstones } from './tombstones';

export interface Arrival {
  now: number;
  /** Whether the rows are still to be sent to the cloud: true of all but those that came from it. */
  queue: boolean;
}

/**
 * Stores new versions of rows, and updates what queries read. Every write ends here, inside its caller's
 * transaction. `previous` holds the versions that they replace, by `keyOf`.
 */
export async function apply(
  db: Db,
  rows: readonly Row[],
  previous: ReadonlyMap<string, Row>,
  arrival: Arrival,
): Promise<void> {
  for (const part of chunks(rows, ROWS_PER_STATEMENT)) {
    await storeRows(db, part, arrival.now, arrival.queue);
    await refreshReadModel(
      db,
      part.map((row) => ({ ...row, hidden: row.deleted, isNew: !previous.has(keyOf(row)) })),
    );
  }
  const replaced = rows.flatMap((row) => previous.get(keyOf(row)) ?? []);
  if (rows.length > 0 && (await touchesTombstones(db, [...rows, ...replaced]))) {
    for (const part of chunks(await resolveTombstones(db), ROWS_PER_STATEMENT))
      await refreshReadModel(db, part);
  }
}

/**
 * Takes in rows stamped elsewhere, from a sync or a backup, and returns those that won. It rejects nothing,
 * and keeps each version that it replaces.
 */
export async function merge(db: Db, rows: Iterable<Row>, arrival: Arrival): Promise<Row[]> {
  const latest = new Map<string, Row>();
  for (const row of rows) {
    const rival = latest.get(keyOf(row));
    if (!rival || supersedes(row, rival)) latest.set(keyOf(row), row);
  }
  const previous = await loadRows(
    db,
    [...latest.values()].map((row) => row.id),
  );
  const winners = [...latest.values()].filter((row) => {
    const held = previous.get(keyOf(row));
    return !held || supersedes(row, held);
  });
  const losers = winners.flatMap((row) => previous.get(keyOf(row)) ?? []);
  for (const part of chunks(losers, ROWS_PER_STATEMENT)) {
    await replaceRows(
      db,
      'replaced',
      [...VERSION_COLUMNS, 'replacedAt'],
      part.map((row) => [...versionValues(row), arrival.now]),
    );
  }
  await apply(db, winners, previous, arrival);
  return winners;
}
