import throttle from 'lodash/throttle';
import { useEffect } from 'react';
import { SUBJECTS } from 'rules/subjects.js';
import { reloadAll, reloadSubjects } from '../../api/queryClient';
import { updatePatientCopy } from '../../services/cache/patientCopy';
import { purgePatients } from '../../services/cache/purge';
import { watchConnection } from '../../services/connection/reachability';
import { realtime } from '../../services/connection/realtime';
import { startSyncing } from '../../services/edits/sync';
import { reportStorageFailure } from '../../store';

const COPY_EVERY_MS = 3000;

function startLiveSync() {
  const syncing = startSyncing();
  const updateCopy = throttle(() => void updatePatientCopy(), COPY_EVERY_MS);

  function catchUp() {
    syncing.resume();
    // Events were missed while the connection was down.
    reloadAll();
    updateCopy();
  }

  const stops = [
    syncing.stop,
    updateCopy.cancel,
    watchConnection(() => {
      realtime.reconnectNow();
      catchUp();
    }),
    realtime.on('online', catchUp),
    realtime.on('data:changed', ({ subjects, patientId }) => {
      // A newer server may name subjects that this app does not have.
      reloadSubjects(
        subjects.filter(subject => subject in SUBJECTS),
        patientId,
      );
      if (subjects.includes(SUBJECTS.patients)) updateCopy();
    }),
    realtime.on('patient:deleted', ({ patientId }) =>
      purgePatients([patientId]).catch(reportStorageFailure),
    ),
    realtime.open(),
  ];
  return () => stops.forEach(stop => stop());
}

/** While the user is in a studio: opens the socket, sends queued edits and keeps the cache fresh. */
export const useLiveConnection = () => useEffect(startLiveSync, []);
