import { useTranslation } from 'react-i18next';
import { useIsOffline, useIsRestoring, useReportAge } from '../../hooks/common/useOffline';
import { Button } from './Button';
import { EmptyState, ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Cached data stays readable through a failure, unless the server says that it is gone. */
export const hasUsableData = ({ data, error }) => data !== undefined && error?.code !== 'not_found';

function NotOnDevice({ onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t('offline.notSaved')}
      hint={t('offline.notSavedHint')}
    >
      <Button mode="outlined" label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

export function QueryPlaceholder({ query, rows }) {
  const isOffline = useIsOffline();
  const isRestoring = useIsRestoring() || query.isRestoring;
  const { error, refetch } = query;
  if (error && error.code !== 'unreachable') return <ErrorState error={error} onRetry={refetch} />;
  if (isOffline) return isRestoring ? <Skeleton rows={rows} /> : <NotOnDevice onRetry={refetch} />;
  return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton rows={rows} />;
}

/** Calls `children` with the query's data, showing a skeleton or the failure until then. */
export function QueryView({ query, rows, children }) {
  useReportAge(query);
  return hasUsableData(query) ? (
    children(query.data)
  ) : (
    <QueryPlaceholder query={query} rows={rows} />
  );
}
