import { dehydrate, QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { serializeCache } from '../serializeCache';

function listStoredKeys(dataByKey: Record<string, string>) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  Object.entries(dataByKey).forEach(([key, data]) => queryClient.setQueryData([key], data));
  const stored: PersistedClient = JSON.parse(
    serializeCache({ timestamp: 0, buster: '', clientState: dehydrate(queryClient) }),
  );
  return stored.clientState.queries.flatMap(({ queryKey }) => queryKey);
}

test('a cache within the entry limit is stored whole', () => {
  expect(listStoredKeys({ me: 'Maya', people: 'x'.repeat(1_000_000) })).toEqual(['me', 'people']);
});

test('a cache above the entry limit loses only its largest query', () => {
  expect(listStoredKeys({ me: 'Maya', people: 'x'.repeat(2_000_000), clubs: 'Riverside' })).toEqual(['me', 'clubs']);
});
