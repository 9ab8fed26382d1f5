import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import { useCallback } from 'react';
import { foldConcerns } from 'rules/concerns.js';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/concerns';
import { reloadWhere } from '../../api/queryClient';
import { useLiveEvent } from '../common/useLiveEvent';
import { useQuery } from '../common/useQuery';
import { useInbox } from '../consultations/useInbox';

const URGENT = { level: 'urgent' };

const useOpenConcerns = (filters, options) =>
  useQuery({
    queryKey: [SUBJECTS.concerns, filters],
    queryFn: () => api.listOpenConcerns(filters),
    ...options,
  });

/** As `foldConcerns`, and each group also has its `concerns`, oldest first. */
export function groupsOf(concerns) {
  const byId = keyBy(concerns, 'id');
  return foldConcerns(concerns).map(group => ({
    ...group,
    concerns: group.ids.map(id => byId[id]),
  }));
}

/** Its `data` is the patient's open concerns, in groups. */
export const usePatientConcerns = patientId => useOpenConcerns({ patientId }, { select: groupsOf });

function rowsOf(concerns) {
  const rows = Object.entries(groupBy(concerns, 'patientId')).map(([id, own]) => ({
    id,
    patient: own[0].patient,
    groups: foldConcerns(own),
    isTaken: own.every(({ takenBy }) => takenBy),
  }));
  return sortBy(rows, 'isTaken');
}

/** One row for each patient: those whom nobody has taken first, and then the longest waiting. */
export const useUrgentPatients = () => useOpenConcerns(URGENT, { select: rowsOf });

/** For a row of a list, which makes no request: the tab's badge keeps these loaded. */
export const useUrgentConcernsOf = patientId =>
  useOpenConcerns(URGENT, {
    enabled: false,
    select: useCallback(all => all.filter(one => one.patientId === patientId), [patientId]),
  }).data ?? [];

/** The urgent patients whom the count of unread threads leaves out. */
export function useUrgentBadge() {
  const urgent = useUrgentPatients().data ?? [];
  const unread = useInbox({ urgent: true, unread: true }, { enabled: urgent.length > 0 }).data;
  return urgent.filter(({ id }) => !unread?.some(({ patientId }) => patientId === id)).length;
}

export const useConcern = concernId =>
  useQuery({
    queryKey: [SUBJECTS.concerns, { concernId }],
    queryFn: () => api.getConcern(concernId),
  });

/** Concerns carry their patient's name and phone, and a call must dial the new number. */
export const useLiveConcerns = () =>
  useLiveEvent('data:changed', ({ subjects }) => {
    if (subjects.includes(SUBJECTS.patients)) {
      reloadWhere(SUBJECTS.concerns, params => !params.patientId);
    }
  });
