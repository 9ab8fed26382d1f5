import { keepPreviousData } from '@tanstack/react-query';
import { useCallback } from 'react';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/patients';
import { applyPatientEdits } from '../../services/edits/overlay';
import { useAction } from '../common/useAction';
import { useIsOffline } from '../common/useOffline';
import { itemsOf, usePagedQuery } from '../common/usePagedQuery';
import { useQuery } from '../common/useQuery';
import { useCopiedPatients } from '../offline/useCopiedPatients';
import { useEdits } from '../offline/useEdits';

/** Filters are q, tag, diagnosis and status. Offline, the device's copy of the list answers. */
export function usePatients(filters) {
  const edits = useEdits();
  const query = usePagedQuery(SUBJECTS.patients, filters, api.listPatients, {
    placeholderData: keepPreviousData,
    select: useCallback(
      data => itemsOf(data).map(patient => applyPatientEdits(patient, edits)),
      [edits],
    ),
  });
  const copied = useCopiedPatients(filters, useIsOffline());
  if (copied.data) return { ...copied, refetch: query.refetch };
  return copied.isRestoring ? { ...query, isRestoring: true } : query;
}

/** Reads the list from the device before its tab is opened, so that no tap waits for decrypting. */
export const usePreloadPatients = () =>
  usePagedQuery(SUBJECTS.patients, {}, api.listPatients, {
    enabled: false,
    notifyOnChangeProps: [],
  });

export const usePatientCounts = () =>
  useQuery({ queryKey: [SUBJECTS.patients, { counts: true }], queryFn: api.countPatients });

/** With the user's waiting edits applied. */
export function usePatient(patientId) {
  const edits = useEdits();
  return useQuery({
    queryKey: [SUBJECTS.patients, { patientId }],
    queryFn: () => api.getPatient(patientId),
    enabled: Boolean(patientId),
    select: useCallback(patient => applyPatientEdits(patient, edits), [edits]),
  });
}

/** For archiving and restoring, which need the server. The form's edits go through the queue. */
export const useUpdatePatient = patientId =>
  useAction(changes => api.updatePatient(patientId, changes), { reloads: [SUBJECTS.patients] });
