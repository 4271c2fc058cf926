/** The part of a TanStack Query result that screens read. */
export type QueryState<Data> = {
  data: Data | undefined;
  error: Error | null;
  /** True while the query waits for the device to come online. */
  isPaused: boolean;
  refetch: () => unknown;
};

export type PaginatedQueryState<Data> = QueryState<Data> & {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
};
