import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

type Page = { nextCursor: string | null };

/** Runs a generated `...InfiniteOptions()` with the API's cursor pagination. */
export function usePagedQuery<Data extends Page, Failure, Key extends QueryKey, PageParam>(
  // The generated options mistype the two omitted keys, which would leave the query's `data` untyped.
  options: Omit<UseInfiniteQueryOptions<Data, Failure, unknown, Key, string | PageParam>, 'initialData' | 'select'>,
): UseInfiniteQueryResult<InfiniteData<Data>, Failure> {
  // The generated type has no `undefined`, and the API reads an empty cursor as the first page.
  return useInfiniteQuery({ ...options, initialPageParam: '', getNextPageParam: (page) => page.nextCursor });
}

type PageRequest<Row> = (options: { query: { cursor?: string } }) => Promise<{ data: Page & { results: Row[] } }>;

/** Follows every cursor of a list that the app needs whole. */
export async function fetchAllRows<Row>(fetchPage: PageRequest<Row>, cursor?: string): Promise<Row[]> {
  const { data } = await fetchPage({ query: { cursor } });
  return data.nextCursor ? [...data.results, ...(await fetchAllRows(fetchPage, data.nextCursor))] : data.results;
}
