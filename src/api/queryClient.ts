import { matchQuery, MutationCache, QueryClient } from '@tanstack/react-query';

import { isRetryableError } from './errors';
import { listPeopleQueryKey } from './generated/@tanstack/react-query.gen';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isCachedOffline?: boolean };
    mutationMeta: { hasInlineError?: boolean; keepsPeople?: boolean };
  }
}

const STALE_TIME_MS = 30_000;

/** Spread into a query's options to keep its data on the device for a cold start with no network. */
export const OFFLINE_CACHE = { meta: { isCachedOffline: true }, gcTime: Infinity };

/**
 * Spread into a mutation's options when the screen shows the error itself, in place of the default toast.
 * It replaces the generated `meta`, so that mutation invalidates the people list too.
 */
export const INLINE_ERROR = { meta: { hasInlineError: true } };

/**
 * Every successful mutation invalidates every query, so no screen has to know which lists it changed. The exception is
 * the large people list, which is skipped when the mutation's `meta` has the `keepsPeople` of openapi-ts.config.ts.
 */
export function createQueryClient(onMutationError?: (error: unknown) => void): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _result, { meta }) =>
        void queryClient.invalidateQueries({
          predicate: (query) => !(meta?.keepsPeople && matchQuery({ queryKey: listPeopleQueryKey() }, query)),
        }),
      onError: (error, _variables, _result, mutation) => {
        if (!mutation.meta?.hasInlineError) onMutationError?.(error);
      },
    }),
    // NetInfo can report offline while the API is reachable, so it never blocks a request.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && isRetryableError(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
