import { useMemo, type ReactNode } from 'react';

import { PagedList, type InfiniteQueryState, type PagedListProps } from './PagedList';

type Pages<Item> = { pages: readonly { results: readonly Item[] }[] };

export function flattenPages<Item>(data: Pages<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.results) ?? [];
}

type QueryListProps<Item> = Omit<PagedListProps<Item>, 'query' | 'items'> & {
  query: InfiniteQueryState<Pages<Item>>;
};

/** An endless list of the results of an infinite query, in every state of that query. */
export function QueryList<Item>(props: QueryListProps<Item>): ReactNode {
  const { data } = props.query;
  const items = useMemo(() => flattenPages(data), [data]);
  return <PagedList {...props} items={items} />;
}
