type Page = { nextCursor: string | null };

/** Spread after a generated `...InfiniteOptions()` to follow the API's cursor pagination. */
export const CURSOR_PAGINATION = {
  initialPageParam: {},
  getNextPageParam: (page: Page): string | null => page.nextCursor,
};
