import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/patients';
import { useAction } from '../common/useAction';

// Not retried: a second try would replace the code that the first one issued.
export const useRenewInviteCode = patientId =>
  useAction(() => api.renewInviteCode(patientId), { reloads: [SUBJECTS.patients], retry: false });

export const useDeletePatient = patientId =>
  useAction(body => api.deletePatient(patientId, body), { reloads: [SUBJECTS.patients] });
