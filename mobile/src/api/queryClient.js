// The cache of server data. A query's key is [subject, params], so a subject reloads as a whole.
import { hashKey, QueryClient } from '@tanstack/react-query';
import { checkSubject, SUBJECTS } from 'rules/subjects.js';
import { store } from '../store';
import { selectIsOffline } from '../store/connection';
import { reuseUnchangedRows } from './reuseUnchangedRows';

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
      queryKeyHashFn(queryKey) {
        checkSubject(queryKey[0]);
        return hashKey(queryKey);
      },
      staleTime: 60000,
      gcTime: 30 * 60000,
      refetchOnWindowFocus: false,
      structuralSharing: reuseUnchangedRows,
    },
    mutations: retrying,
  },
});

const awaitingReload = new WeakSet();

// A request in flight may predate the change. If each change cancelled it, a slow connection
// might never finish one, so wait for it and then fetch again.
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

/** React Query's filter for all the queries of a subject. */
export const queriesOf = subject => ({ queryKey: [checkSubject(subject)] });

const reloadMatching = filter =>
  Promise.all(queryClient.getQueryCache().findAll(filter).map(reloadQuery));

/** Reloads a subject's queries that pass `test(params, data)`: now if on screen, or when next shown. */
export const reloadWhere = (subject, test) =>
  reloadMatching({
    ...queriesOf(subject),
    predicate: ({ queryKey, state }) => test(queryKey[1] ?? {}, state.data),
  });

/** With a patient, leaves out the queries that are about another one. */
export const reloadSubjects = (subjects, patientId) =>
  Promise.all(
    subjects.map(subject =>
      reloadWhere(subject, params => !patientId || (params.patientId ?? patientId) === patientId),
    ),
  );

/** Everything but pictures, which never change. */
export const reloadAll = () =>
  reloadMatching({ predicate: ({ queryKey }) => queryKey[0] !== SUBJECTS.images });

/**
 * Runs what the app does once the server has accepted a change, and never rejects: an exception
 * here must not make the change look refused. The cache may then be half updated, so it reloads.
 */
export async function afterSuccess(work) {
  try {
    await work();
  } catch (error) {
    console.error(error);
    reloadAll();
  }
}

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
