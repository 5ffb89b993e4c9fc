import type { QueryClient } from '@tanstack/react-query';

import { garden } from '@/core/queries/garden';
import { selectedSeason, standing } from '@/core/queries/standing';

import { loadPreferences, usePreferences } from './preferences';
import { createQueryClient } from './query-cache';
import { readerOf } from './read-ahead';
import type { Services } from './services';

/** Reads all that the first screen shows, so that it is drawn once. */
export async function readFirstScreen({ journal }: Services): Promise<QueryClient> {
  const queries = createQueryClient(journal);
  const read = readerOf(queries, journal.db);
  await loadPreferences(journal);
  const held = await read(standing);
  const season = selectedSeason(held, usePreferences.getState().seasonId);
  if (season) await read(garden, season.id);
  return queries;
}
