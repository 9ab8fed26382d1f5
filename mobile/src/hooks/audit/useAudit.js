import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/audit';
import { usePagedQuery } from '../common/usePagedQuery';

// No live event tells of a new entry, so the trail is read afresh whenever it is shown.
export const useAuditEntries = filter =>
  usePagedQuery(SUBJECTS.audit, filter, api.listAuditEntries, { staleTime: 0 });

export const usePatientsOfEntry = entryId =>
  usePagedQuery(SUBJECTS.audit, { entryId }, api.listPatientsOfEntry, { staleTime: 0 });
