import { hashKey, matchQuery, type QueryClient, type QueryFilters, type QueryKey } from '@tanstack/react-query';

/** One write publishes several changes within this time. */
export const BATCH_DELAY_MS = 150;
export const MIN_REFETCH_INTERVAL_MS = 1_500;

type RefetchQueue = { enqueue(queryKeys: QueryKey[]): void; cancel(): void };

/** Coalesces changes, so that a burst refetches each query on screen once, and a steady stream once per interval. */
export function createRefetchQueue(queryClient: QueryClient): RefetchQueue {
  const pendingKeys = new Map<string, QueryKey>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function refetchQueries(queryKeys: QueryKey[]): Promise<void> {
    const filters: QueryFilters = {
      predicate: (query) => queryKeys.some((queryKey) => matchQuery({ queryKey }, query)),
    };
    // A request in flight may predate the change. Cancelling it could starve a slow network, so it finishes first.
    await queryClient.refetchQueries({ ...filters, fetchStatus: 'fetching' }, { cancelRefetch: false });
    await queryClient.invalidateQueries(filters, { cancelRefetch: false });
  }

  function flushKeys(): void {
    timer = pendingKeys.size > 0 ? setTimeout(flushKeys, MIN_REFETCH_INTERVAL_MS) : undefined;
    void refetchQueries([...pendingKeys.values()]);
    pendingKeys.clear();
  }

  return {
    enqueue(queryKeys) {
      for (const queryKey of queryKeys) pendingKeys.set(hashKey(queryKey), queryKey);
      timer ??= setTimeout(flushKeys, BATCH_DELAY_MS);
    },
    cancel() {
      clearTimeout(timer);
      timer = undefined;
    },
  };
}
