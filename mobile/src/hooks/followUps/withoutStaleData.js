/** For an editor that copies a query's data once: hides a cached copy while a newer may be coming. */
export const withoutStaleData = query =>
  query.isFetching && !query.isFetchedAfterMount ? { ...query, data: undefined } : query;
