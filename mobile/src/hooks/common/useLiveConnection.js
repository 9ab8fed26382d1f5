import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { reloadSubjects, reloadWhere } from '../../api/queryClient';
import { realtime } from '../../services/realtime';
import { offlineChanged } from '../../store/connection';
import { useLiveEvent } from './useLiveEvent';

/** Keeps the socket open while the user is in a studio, and the cache in step with it. */
export function useLiveConnection() {
  const dispatch = useDispatch();

  useLiveEvent('offline', () => dispatch(offlineChanged(true)));
  useLiveEvent('online', () => {
    dispatch(offlineChanged(false));
    // Events were missed while the socket was down. Only pictures never change.
    reloadWhere(subject => subject !== 'images');
  });
  useLiveEvent('data:changed', ({ subjects, patientId }) => reloadSubjects(subjects, patientId));

  useEffect(() => {
    const close = realtime.open();
    return () => {
      close();
      dispatch(offlineChanged(false));
    };
  }, [dispatch]);
}
