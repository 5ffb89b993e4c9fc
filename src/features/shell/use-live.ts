import {
  keepPreviousData,
  notifyManager,
  QueryClient,
  queryOptions,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { createContext, type RefObject, use, useCallback } from 'react';

import type { Db } from '@/core/store/database';
import type { Journal } from '@/core/store/journal';

import { useJournal } from './services';

type Query<Args extends unknown[], Result> = (db: Db, ...args: Args) => Promise<Result>;

/** Whether the screen around a component is in front. A ref, so that covering a screen doesn't draw it again. */
export const InFrontContext = createContext<RefObject<boolean>>({ current: true });

export function createQueryClient(journal: Journal): QueryClient {
  // The default is a timer, which would let a frame go by between a result and its drawing.
  notifyManager.setScheduler((notify) => queueMicrotask(notify));
  const queries = new QueryClient({
    defaultOptions: {
      // A result lasts until the next commit, and goes with its screen, so that no editor opens on old values.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false, throwOnError: true },
    },
  });
  journal.subscribe(() => {
    queries.removeQueries({ predicate: (read) => read.getObserversCount() === 0 });
    void queries.invalidateQueries({ refetchType: 'none' });
    // After whatever the save itself does next, which is what the grower is waiting to see.
    setTimeout(() => catchUp(queries), 0);
  });
  return queries;
}

/** Reads again what has changed for the screen in front. */
export function catchUp(queries: QueryClient): void {
  void queries.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
}

const queryIds = new WeakMap<object, number>();
let queryCount = 0;

function idOf(query: object): number {
  if (!queryIds.has(query)) queryIds.set(query, queryCount++);
  return queryIds.get(query)!;
}

function reading<Args extends unknown[], Result>(
  db: Db,
  query: Query<Args, Result>,
  args: Args,
): UseQueryOptions<Result> {
  return queryOptions<Result>({
    queryKey: [idOf(query), ...args],
    // It keeps the connection throughout, so no commit falls between two of its statements.
    queryFn: () => db.connection().execute((held) => query(held, ...args)),
  });
}

/** How long a result waits for the screen that wants it, unless a commit comes first. */
const KEPT_FOR_SCREEN_MS = 60_000;
/** Lets the screen in front do its own reading first. */
const READ_AHEAD_AFTER_MS = 100;

/** Runs a query before its screen is drawn, so that the screen is drawn once, with the result. */
export function readAhead<Args extends unknown[], Result>(
  queries: QueryClient,
  db: Db,
  query: Query<Args, Result>,
  ...args: Args
): Promise<Result> {
  return queries.fetchQuery({ ...reading(db, query, args), gcTime: KEPT_FOR_SCREEN_MS });
}

/** Reads what the grower is likely to open next, whenever this screen comes to the front. Returns the way to wait for it. */
export function useReadAhead<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): () => Promise<Result> {
  const queries = useQueryClient();
  const { db } = useJournal();
  const key = JSON.stringify(args);
  const read = useCallback(
    () => readAhead(queries, db, query, ...(JSON.parse(key) as Args)),
    [queries, db, query, key],
  );
  useFocusEffect(
    useCallback(() => {
      // The screen that wants the result reports a failure.
      const timer = setTimeout(() => void read().catch(() => {}), READ_AHEAD_AFTER_MS);
      return () => clearTimeout(timer);
    }, [read]),
  );
  return read;
}

function useResult<Result>(options: UseQueryOptions<Result>, follows: () => boolean): Result | undefined {
  return useQuery({
    ...options,
    enabled: ({ state }) => state.data === undefined || follows(),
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
  const inFront = use(InFrontContext);
  return useResult(reading(useJournal().db, query, args), () => inFront.current);
}

/** As `useLive`, but the first result stands. */
export function useReadOnce<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useResult(reading(useJournal().db, query, args), () => false);
}
