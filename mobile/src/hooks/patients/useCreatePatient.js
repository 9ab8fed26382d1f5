import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/patients';
import { sendWithoutDeletedGroups } from '../../services/edits/deletedGroups';
import { useAction } from '../common/useAction';
import { useCreate } from '../common/useCreate';
import { useDuplicateWarning } from './useDuplicateWarning';

/**
 * Gives values => the new patient, or false if the user heeded a duplicate warning. If an earlier
 * try was saved, that patient is no duplicate, and gets what has been mended since.
 */
export function useCreatePatient() {
  const confirmNoDuplicate = useDuplicateWarning();
  const { attempt } = useAction(({ send, body }) => sendWithoutDeletedGroups(send, body), {
    reloads: [SUBJECTS.patients],
  });
  return useCreate(
    async body =>
      (await confirmNoDuplicate(body, body.id)) && attempt({ send: api.createPatient, body }),
    ({ id, changes }) => attempt({ send: body => api.updatePatient(id, body), body: changes }),
  );
}
