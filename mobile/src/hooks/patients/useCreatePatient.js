import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/patients';
import { sendWithoutDeletedGroups } from '../../services/edits/deletedGroups';
import { queueEdit } from '../../services/edits/queue';
import { useAction } from '../common/useAction';
import { useCreate } from '../common/useCreate';
import { useDuplicateWarning } from './useDuplicateWarning';

/**
 * Gives values => the new patient, or false if the user heeded a duplicate warning. If an earlier
 * try was saved, that patient is no duplicate, and gets what has been mended since.
 */
export function useCreatePatient() {
  const confirmNoDuplicate = useDuplicateWarning();
  const { attempt } = useAction(body => sendWithoutDeletedGroups(api.createPatient, body), {
    reloads: [SUBJECTS.patients],
  });
  return useCreate(
    async body => (await confirmNoDuplicate(body, body.id)) && attempt(body),
    async ({ id, changes, firstTry }) => {
      const patient = { ...firstTry, id };
      const edit = { kind: 'editPatient', patient, targetId: id, known: patient };
      await queueEdit({ ...edit, values: changes, changedFields: Object.keys(changes) });
      return patient;
    },
  );
}
