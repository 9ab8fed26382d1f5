import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/versions';
import { usePagedQuery } from '../common/usePagedQuery';

// Kept out of the device's storage, and out of the cache once its screen has closed.
const WHILE_SHOWN = { gcTime: 0 };

export const useRecordVersions = (patientId, recordId) =>
  usePagedQuery(
    SUBJECTS.records,
    { patientId, versionsOf: recordId },
    api.listRecordVersions,
    WHILE_SHOWN,
  );

export const usePatientVersions = patientId =>
  usePagedQuery(
    SUBJECTS.patients,
    { patientId, versionsOf: patientId },
    api.listPatientVersions,
    WHILE_SHOWN,
  );
