import throttle from 'lodash/throttle';
import { useEffect, useState } from 'react';
import { SUBJECTS } from 'rules/subjects.js';
import { mapPages, queriesOf, queryClient, reloadSubjects } from '../../api/queryClient';
import { useLiveEvent } from '../common/useLiveEvent';
import { BROADCAST_SUBJECTS } from './useBroadcasts';

const RELOAD_MS = 3000;

function showCounts(counts) {
  const update = broadcast =>
    broadcast.id === counts.id ? { ...broadcast, ...counts } : broadcast;
  queryClient.setQueriesData({ ...queriesOf(SUBJECTS.broadcasts), type: 'active' }, data =>
    data?.pages ? mapPages(data, items => items.map(update)) : data && update(data),
  );
}

/** Counts move with each event. The lists behind them follow every few seconds. */
export function useLiveBroadcasts() {
  const [reloadSoon] = useState(() =>
    throttle(() => reloadSubjects(BROADCAST_SUBJECTS), RELOAD_MS),
  );
  useEffect(() => reloadSoon.cancel, [reloadSoon]);
  useLiveEvent('broadcast:progress', counts => {
    showCounts(counts);
    reloadSoon();
  });
  // A list of people to call must not keep a number that has just been corrected.
  useLiveEvent('data:changed', ({ subjects, patientId }) => {
    if (subjects.includes(SUBJECTS.patients)) reloadSubjects([SUBJECTS.recipients], patientId);
  });
}
