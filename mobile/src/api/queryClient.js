// The cache of server data. A query's key is [subject, params], so a subject reloads as a whole.
import { QueryClient } from '@tanstack/react-query';
import { store } from '../store';
import { selectIsOffline } from '../store/connection';
import { keepUnchanged } from './keepUnchanged';

const retrying = {
  // The device's idea of "online" says nothing about our server, so always try.
  networkMode: 'always',
  retry: (failures, error) =>
    Boolean(error.isTemporary) && failures < 2 && !selectIsOffline(store.getState()),
  retryDelay: failures => 500 * 2 ** failures,
};

export const queryClient = new QueryClient({
  defaultOptions: {
    // Live events say when data is stale.
    queries: {
      ...retrying,
      staleTime: 60000,
      gcTime: 30 * 60000,
      refetchOnWindowFocus: false,
      structuralSharing: keepUnchanged,
    },
    mutations: retrying,
  },
});

const awaitingReload = new WeakSet();

// An answer on its way may predate the change. Cancelling it could starve a slow connection,
// so let it land and then ask once more.
async function reloadQuery(query) {
  if (awaitingReload.has(query)) return;
  if (query.state.fetchStatus === 'fetching') {
    awaitingReload.add(query);
    await query.promise.catch(() => {});
    awaitingReload.delete(query);
  }
  await queryClient.invalidateQueries(
    { queryKey: query.queryKey, exact: true },
    { cancelRefetch: false },
  );
}

/** Reloads the queries whose key passes the test: now if on screen, otherwise when next shown. */
export const reloadWhere = test =>
  Promise.all(
    queryClient
      .getQueryCache()
      .getAll()
      .filter(({ queryKey }) => test(...queryKey))
      .map(reloadQuery),
  );

/** With a patient, spares the queries that are about another one. */
export const reloadSubjects = (subjects, patientId) =>
  reloadWhere(
    (subject, params) =>
      subjects.includes(subject) && (!patientId || (params?.patientId ?? patientId) === patientId),
  );

/** Applies a known change to a cached query without asking the server. */
export function patchQuery(queryKey, update) {
  const query = queryClient.getQueryCache().find({ queryKey });
  if (!query) return;
  const { data, dataUpdatedAt, isInvalidated: wasStale } = query.state;
  // One change does not bring stale data up to date.
  if (data) {
    queryClient.setQueryData(queryKey, update, wasStale ? { updatedAt: dataUpdatedAt } : {});
  }
  if (wasStale || query.state.fetchStatus === 'fetching') reloadQuery(query);
}

/** A paged list's data, with `change(items, pageIndex)` applied to each page. */
export const mapPages = (data, change) => ({
  ...data,
  pages: data.pages.map((page, index) => ({ ...page, items: change(page.items, index) })),
});
