import * as api from '../../api/patients';
import { useAction } from '../common/useAction';

// Not retried: a second try would replace the code that the first one issued.
export const useRenewInviteCode = patientId =>
  useAction(() => api.renewInviteCode(patientId), { reloads: ['patients'], retry: false });

export const useDeletePatient = patientId =>
  useAction(body => api.deletePatient(patientId, body), { reloads: ['patients'] });
