import { getFirstEntry } from '../../api/patients';
import { useIsOffline } from '../common/useOffline';

/** Refuses, while the form is still open, what the server would refuse once the queue sends it. */
export function useBirthDateCheck(patientId) {
  const isOffline = useIsOffline();
  return async birthDate => {
    if (isOffline) return;
    const { date } = await getFirstEntry(patientId).catch(error => {
      if (!error.isTemporary) throw error;
      return {};
    });
    if (date && date < birthDate) {
      throw Object.assign(new Error(), {
        code: 'birth_after_entry',
        date,
        fields: { birthDate: '' },
      });
    }
  };
}
