import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android writes an AsyncStorage entry above 2 MB but cannot read it back. The margin is for multi-byte text. */
const MAX_CACHE_LENGTH = 1_500_000;

/** Omits the largest queries until the rest fit, so that one huge club does not cost the whole offline cache. */
export function serializeCache(cache: PersistedClient): string {
  const text = JSON.stringify(cache);
  if (text.length <= MAX_CACHE_LENGTH) return text;

  const lengths = cache.clientState.queries.map((query) => JSON.stringify(query).length);
  const largestIndex = lengths.indexOf(Math.max(...lengths));
  const queries = cache.clientState.queries.filter((_query, index) => index !== largestIndex);
  return serializeCache({ ...cache, clientState: { ...cache.clientState, queries } });
}
