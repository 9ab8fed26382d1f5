import throttle from 'lodash/throttle';
import { useEffect } from 'react';
import { reloadSubjects, reloadWhere } from '../../api/queryClient';
import { forgetPatients } from '../../services/cache/forgetting';
import { updatePatientCopy } from '../../services/cache/patientCopy';
import { watchConnection } from '../../services/connection';
import { startSyncing } from '../../services/edits/sync';
import { realtime } from '../../services/realtime';
import { reportStorageFailure } from '../../store';

const COPY_EVERY_MS = 3000;

function keepInStep() {
  const syncing = startSyncing();
  const updateCopy = throttle(() => void updatePatientCopy(), COPY_EVERY_MS);

  function catchUp() {
    syncing.resume();
    // Changes were missed meanwhile. Only pictures never change.
    reloadWhere(subject => subject !== 'images');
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
      reloadSubjects(subjects, patientId);
      if (subjects.includes('patients')) updateCopy();
    }),
    realtime.on('patient:deleted', ({ patientId }) =>
      forgetPatients([patientId]).catch(reportStorageFailure),
    ),
    realtime.open(),
  ];
  return () => stops.forEach(stop => stop());
}

/** While the user is in a studio: the socket, the queue of edits and the cache stay in step. */
export const useLiveConnection = () => useEffect(keepInStep, []);
