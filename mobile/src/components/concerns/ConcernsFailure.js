import { useTranslation } from 'react-i18next';
import { useIsOffline, useIsRestoring, useReportAge } from '../../hooks/common/useOffline';
import { Failure } from '../common/Failure';

/** Whether a list of concerns is missing or out of date. A saved one stands while offline. */
export function useHasFailed(query) {
  const isOffline = useIsOffline();
  const isRestoring = useIsRestoring();
  useReportAge(query);
  return isOffline ? !query.data && !isRestoring : query.isError;
}

/** Said wherever concerns would stand, so that a failure never reads as "none". */
export function ConcernsFailure({ query, text = 'concerns.notLoaded' }) {
  const { t } = useTranslation();
  return <Failure isInline icon="alert-circle-outline" title={t(text)} onRetry={query.refetch} />;
}
