import { keepPreviousData, QueryClient, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Db } from '@/core/store/database';

import { useJournal } from './services';

type Query<Args extends unknown[], Result> = (db: Db, ...args: Args) => Promise<Result>;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A result lasts until the next commit, and goes with its screen, so that no editor opens on old values.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false, throwOnError: true },
    },
  });
}

const queryIds = new WeakMap<object, number>();
let queryCount = 0;

function idOf(query: object): number {
  if (!queryIds.has(query)) queryIds.set(query, queryCount++);
  return queryIds.get(query)!;
}

/** As `useLive`, for what stays current whichever screen is in front. */
export function useLiveWhile<Args extends unknown[], Result>(
  enabled: boolean,
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  const { db } = useJournal();
  return useQuery<Result>({
    queryKey: [idOf(query), ...args],
    queryFn: () => query(db, ...args),
    enabled,
    placeholderData: keepPreviousData,
  }).data;
}

/**
 * A query's result, kept current after each commit; a screen that is out of sight catches up when it returns.
 * It is undefined until the first result, and holds the last one while new arguments load. The query must be a
 * module's own function, with arguments that survive JSON, and must return null rather than undefined.
 */
export function useLive<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useLiveWhile(useIsFocused(), query, ...args);
}
