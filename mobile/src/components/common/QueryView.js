import { ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Cached data stays readable through a failure, unless the server says that it is gone. */
export const hasUsableData = ({ data, error }) => data !== undefined && error?.code !== 'not_found';

export function QueryPlaceholder({ query, rows }) {
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton rows={rows} />
  );
}

/** Calls `children` with the query's data, showing a skeleton or the failure until then. */
export function QueryView({ query, rows, children }) {
  return hasUsableData(query) ? (
    children(query.data)
  ) : (
    <QueryPlaceholder query={query} rows={rows} />
  );
}
