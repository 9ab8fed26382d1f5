import throttle from 'lodash/throttle';
import { useEffect, useState } from 'react';
import { queryClient, reloadSubjects } from '../../api/queryClient';
import { useLiveEvent } from '../common/useLiveEvent';
import { SUBJECTS } from './useBroadcasts';

const RELOAD_MS = 3000;

function showCounts(counts) {
  const update = broadcast =>
    broadcast.id === counts.id ? { ...broadcast, ...counts } : broadcast;
  const updatePage = page => ({ ...page, items: page.items.map(update) });
  queryClient.setQueriesData({ queryKey: ['broadcasts'], type: 'active' }, data =>
    data?.pages ? { ...data, pages: data.pages.map(updatePage) } : data && update(data),
  );
}

/** Counts move with each event. The lists behind them follow every few seconds. */
export function useLiveBroadcasts() {
  const [reloadSoon] = useState(() => throttle(() => reloadSubjects(SUBJECTS), RELOAD_MS));
  useEffect(() => reloadSoon.cancel, [reloadSoon]);
  useLiveEvent('broadcast:progress', counts => {
    showCounts(counts);
    reloadSoon();
  });
  // A list of people to call must not keep a number that has just been corrected.
  useLiveEvent('data:changed', ({ subjects, patientId }) => {
    if (subjects.includes('patients')) reloadSubjects(['recipients'], patientId);
  });
}
