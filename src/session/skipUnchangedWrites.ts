import type { Persister } from '@tanstack/react-query-persist-client';

/**
 * react-query persists after every cache event, such as each live point, and a large club's cache is about 1 MB.
 * Query data keeps its identity until its content changes, so an identity comparison finds the writes to skip.
 */
export function skipUnchangedWrites(persister: Persister): Persister {
  let persistedData: Map<string, unknown> | undefined;
  return {
    ...persister,
    persistClient(client) {
      const { queries } = client.clientState;
      const isUnchanged =
        persistedData?.size === queries.length &&
        queries.every(({ queryHash, state }) => persistedData?.get(queryHash) === state.data);
      if (isUnchanged) return;
      persistedData = new Map(queries.map(({ queryHash, state }) => [queryHash, state.data]));
      return persister.persistClient(client);
    },
  };
}
