import type { QueryClient } from '@tanstack/react-query';

import { garden } from '@/core/queries/garden';
import { selectedSeason, standing } from '@/core/queries/standing';

import { loadPreferences, usePreferences } from './preferences';
import type { Services } from './services';
import { createQueryClient, readAhead } from './use-live';

/** Reads all that the first screen shows, so that it is drawn once. */
export async function readFirstScreen({ journal }: Services): Promise<QueryClient> {
  const queries = createQueryClient(journal);
  await loadPreferences(journal);
  const held = await readAhead(queries, journal.db, standing);
  const season = selectedSeason(held, usePreferences.getState().seasonId);
  if (season) await readAhead(queries, journal.db, garden, season.id);
  return queries;
}
