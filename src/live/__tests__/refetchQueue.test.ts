import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { BATCH_DELAY_MS, createRefetchQueue, MIN_REFETCH_INTERVAL_MS } from '../refetchQueue';

beforeEach(() => jest.useFakeTimers());

/** An observed query whose reply holds `server.version` as it was when the request started. */
function observeQuery(latencyMs = 0) {
  const queryClient = new QueryClient();
  const server = { version: 0 };
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, latencyMs, server.version)));
  new QueryObserver(queryClient, { queryKey: ['draw'], queryFn }).subscribe(() => undefined);
  const queue = createRefetchQueue(queryClient);
  const publishChange = () => {
    server.version += 1;
    queue.enqueue([['draw']]);
  };
  return { queryFn, publishChange, getVersion: () => queryClient.getQueryData(['draw']) };
}

test('a steady stream of changes refetches once per interval, and the last one is not lost', async () => {
  const { queryFn, publishChange, getVersion } = observeQuery();

  for (let changeCount = 0; changeCount < 30; changeCount += 1) {
    publishChange();
    await jest.advanceTimersByTimeAsync(MIN_REFETCH_INTERVAL_MS / 10);
  }
  await jest.advanceTimersByTimeAsync(10 * MIN_REFETCH_INTERVAL_MS);

  expect(queryFn).toHaveBeenCalledTimes(1 + 4);
  expect(getVersion()).toBe(30);
});

test('a change during the first request is fetched once that request ends', async () => {
  const latencyMs = 10 * BATCH_DELAY_MS;
  const { publishChange, getVersion } = observeQuery(latencyMs);

  publishChange();
  await jest.advanceTimersByTimeAsync(2 * latencyMs + 1);

  expect(getVersion()).toBe(1);
});
