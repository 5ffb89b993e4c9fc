import { merge } from '../store/apply';
import type { Journal } from '../store/journal';
import { ROWS_PER_STATEMENT } from '../store/records';
import { type Batch, isBatchName, isSmallBatch, parseBatch } from './batch';
import type { CloudFolder } from './cloud-folder';
import { advanceCursor } from './cursor';

const PARALLEL_READS = 6;

export interface Pulled {
  /** Files that could not be read. They are tried again at the next sync. */
  waiting: string[];
  needsNewerApp: boolean;
  /** Every file that is now applied or covered. */
  done: Set<string>;
}

/** Applies the files that this device hasn't. Bundles go first, since each spares reading a hundred small batches. */
export async function pull(
  journal: Journal,
  folder: CloudFolder,
  listing: readonly string[],
  applied: Iterable<string>,
  onProgress: (done: number, total: number) => void,
): Promise<Pulled> {
  const done = new Set(applied);
  const faults = new Map<string, 'unreadable' | 'newer'>();
  const fresh = listing.filter((name) => isBatchName(name) && !done.has(name)).sort();
  let arrived: (Batch & { name: string })[] = [];

  async function store(): Promise<void> {
    const batches = arrived;
    arrived = [];
    if (batches.length === 0) return;
    await journal.transact(async (db) => {
      await merge(
        db,
        batches.flatMap(({ rows }) => rows),
        { now: journal.now(), queue: false },
      );
      for (const { name, covers } of batches) await advanceCursor(db, name, covers);
    });
  }

  for (const small of [false, true]) {
    const names = fresh.filter((name) => isSmallBatch(name) === small && !done.has(name));
    for (let start = 0; start < names.length; start += PARALLEL_READS) {
      onProgress(start, names.length);
      const texts = await Promise.all(
        names
          .slice(start, start + PARALLEL_READS)
          .map(async (name) => [name, await folder.read(name)] as const),
      );
      for (const [name, text] of texts) {
        const batch = parseBatch(text);
        if (typeof batch === 'string') {
          faults.set(name, batch);
          continue;
        }
        arrived.push({ name, ...batch });
        for (const each of [name, ...batch.covers]) done.add(each);
        if (arrived.reduce((sum, { rows }) => sum + rows.length, 0) >= ROWS_PER_STATEMENT) await store();
      }
    }
  }
  await store();
  const waiting = [...faults.keys()].filter((name) => !done.has(name));
  return { waiting, needsNewerApp: waiting.some((name) => faults.get(name) === 'newer'), done };
}
