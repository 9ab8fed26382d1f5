import { NavigationRouteContext } from '@react-navigation/native';
import min from 'lodash/min';
import { useContext, useEffect, useId, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { restoring } from '../../services/cache/savedQueries';
import { dataHidden, dataShown, selectIsOffline } from '../../store/connection';
import { onServerClock } from '../../store/studioClock';

export const useIsOffline = () => useSelector(selectIsOffline);

export const useIsRestoring = () => useSyncExternalStore(restoring.subscribe, restoring.isBusy);

const useScreenKey = () => useContext(NavigationRouteContext)?.key;

/** Tells this screen's bar how old the query's data is, whenever it cannot be refreshed. */
export function useReportAge(query) {
  const dispatch = useDispatch();
  const id = useId();
  const screenKey = useScreenKey();
  const hasFailed = query.error?.isTemporary && !query.isFetchNextPageError;
  const updatedAt = (useIsOffline() || hasFailed) && query.dataUpdatedAt;
  useEffect(() => {
    if (!updatedAt) return;
    dispatch(dataShown({ id, screenKey, updatedAt: onServerClock(updatedAt) }));
    return () => void dispatch(dataHidden(id));
  }, [dispatch, id, screenKey, updatedAt]);
}

/** When the oldest data on this screen was last updated, if any cannot be refreshed. */
export function useLastUpdated() {
  const screenKey = useScreenKey();
  return useSelector(({ connection }) =>
    min(
      Object.values(connection.shownData)
        .filter(shown => shown.screenKey === screenKey)
        .map(({ updatedAt }) => updatedAt),
    ),
  );
}
