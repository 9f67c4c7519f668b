type Page = { nextCursor: string | null };

/** Spread after a generated `...InfiniteOptions()` to follow the API's cursor pagination. */
export const CURSOR_PAGINATION = {
  // The generated type has no `undefined`, and the API reads an empty cursor as the first page.
  initialPageParam: '',
  getNextPageParam: (page: Page): string | null => page.nextCursor,
  // The generated options mistype these two, which would leave the query's `data` untyped.
  initialData: undefined,
  select: undefined,
};

type PageRequest<Row> = (options: { query: { cursor?: string } }) => Promise<{ data: Page & { results: Row[] } }>;

/** Follows every cursor of a list that the app needs whole. */
export async function fetchAllRows<Row>(fetchPage: PageRequest<Row>, cursor?: string): Promise<Row[]> {
  const { data } = await fetchPage({ query: { cursor } });
  return data.nextCursor ? [...data.results, ...(await fetchAllRows(fetchPage, data.nextCursor))] : data.results;
}
