import { useTranslation } from 'react-i18next';
import { useIsOffline, useIsRestoring, useReportAge } from '../../hooks/common/useOffline';
import { describeFailure, Failure } from './Failure';
import { Skeleton } from './Skeleton';

/** `rows` is for a part of a screen: so many rows of skeleton, and a failure in one line. */
export function QueryPlaceholder({ query, rows }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isRestoring = useIsRestoring() || query.isRestoring;
  const { error, refetch } = query;
  const isUnsaved = isOffline && (!error || error.code === 'unreachable');
  if (isUnsaved ? isRestoring : !error) return <Skeleton rows={rows} />;

  const failure = isUnsaved
    ? { icon: 'cloud-off-outline', title: t('offline.notSaved'), hint: t('offline.notSavedHint') }
    : describeFailure(error);
  return <Failure {...failure} isInline={Boolean(rows)} onRetry={refetch} />;
}

/** Calls `children` with the query's data, showing a skeleton or the failure until then. */
export function QueryView({ query, rows, children }) {
  useReportAge(query);
  return query.data !== undefined ? (
    children(query.data)
  ) : (
    <QueryPlaceholder query={query} rows={rows} />
  );
}
