import { useMemo, useState } from 'react';
import { filterPatients, PATIENT_COPY_QUERY } from '../../services/cache/patientCopy';
import { applyPatientEdits } from '../../services/edits/overlay';
import { useQuery } from '../common/useQuery';
import { useEdits } from './useEdits';

const PAGE = 50;

/** The device's copy of the list, shaped as a paged query. It has no `data` unless `isNeeded`. */
export function useCopiedPatients({ q, tag, diagnosis, status }, isNeeded) {
  const { data, isLoading } = useQuery({ ...PATIENT_COPY_QUERY, enabled: isNeeded });
  const copy = isNeeded ? data : null;
  const edits = useEdits();
  const patients = useMemo(
    () => copy?.patients.map(patient => applyPatientEdits(patient, edits)),
    [copy, edits],
  );
  const matches = useMemo(
    () => patients && filterPatients(patients, { q, tag, diagnosis, status }),
    [patients, q, tag, diagnosis, status],
  );

  const listKey = [q, tag, diagnosis, status].join();
  const [shown, setShown] = useState({});
  const count = shown.listKey === listKey ? shown.count : PAGE;
  return {
    data: useMemo(() => matches?.slice(0, count), [matches, count]),
    dataUpdatedAt: copy?.savedAt,
    isRestoring: isLoading,
    hasNextPage: matches?.length > count,
    fetchNextPage: () => setShown({ listKey, count: count + PAGE }),
  };
}
