import { dehydrate, QueryClient } from '@tanstack/react-query';

import { skipUnchangedWrites } from '../skipUnchangedWrites';

/** A cache of two queries that has been persisted once. */
function createPersistedCache() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const persistClient = jest.fn();
  const persister = skipUnchangedWrites({ persistClient, restoreClient: jest.fn(), removeClient: jest.fn() });
  const persistCache = () => persister.persistClient({ timestamp: 0, buster: '', clientState: dehydrate(queryClient) });
  queryClient.setQueryData(['people'], [{ displayName: 'Maya' }]);
  queryClient.setQueryData(['clubs'], []);
  void persistCache();
  return { queryClient, persistClient, persistCache };
}

test('a refetch that returns equal data is not written', async () => {
  const { queryClient, persistClient, persistCache } = createPersistedCache();

  queryClient.setQueryData(['people'], [{ displayName: 'Maya' }]);
  await persistCache();

  expect(persistClient).toHaveBeenCalledTimes(1);
});

test('changed data is written', async () => {
  const { queryClient, persistClient, persistCache } = createPersistedCache();

  queryClient.setQueryData(['people'], [{ displayName: 'Tom' }]);
  await persistCache();

  expect(persistClient).toHaveBeenCalledTimes(2);
});

test('the removal of a query is written', async () => {
  const { queryClient, persistClient, persistCache } = createPersistedCache();

  queryClient.removeQueries({ queryKey: ['clubs'] });
  await persistCache();

  expect(persistClient).toHaveBeenCalledTimes(2);
});
