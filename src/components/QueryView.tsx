import type { ReactNode } from 'react';

import { QueryFallback, type QueryState } from './QueryFallback';

type QueryViewProps<Data> = {
  query: QueryState<Data>;
  /** Shaped like the content. Defaults to a list. */
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders every state of a query. Cached data is shown even when its refetch has failed. */
export function QueryView<Data>({ query, skeleton, isEmpty, empty, children }: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return isEmpty?.(query.data) ? empty : children(query.data);
}
