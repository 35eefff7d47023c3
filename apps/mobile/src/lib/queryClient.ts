import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import { failureOf } from './api';
import { responseCache, trimResponseCache } from './responseCache';

const FRESH_MS = 5 * 60_000;
const KEPT_MS = 30 * 24 * 3_600_000;
/** Long enough to stay out of the way of a launch. */
const TRIM_AFTER_MS = 5000;

function isWorthRetrying(failures: number, error: unknown): boolean {
  const failure = failureOf(error);
  return failures < 1 && (failure.kind !== 'refused' || failure.status >= 500);
}

/** Answers are kept on the device, each learner's apart. A query with `meta: { keep: false }` is not. */
export function createQueryClient(userId: string): QueryClient {
  setTimeout(() => trimResponseCache(userId).catch(() => undefined), TRIM_AFTER_MS);
  const { persisterFn } = experimental_createQueryPersister({
    storage: responseCache(userId),
    maxAge: KEPT_MS,
    refetchOnRestore: 'always',
    filters: { predicate: (query) => query.meta?.keep !== false },
  });
  return new QueryClient({
    defaultOptions: {
      queries: {
        persister: persisterFn,
        staleTime: FRESH_MS,
        // Offline, a query must still read the cache and then fail, not wait without a word.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: isWorthRetrying,
        retryDelay: 400,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
