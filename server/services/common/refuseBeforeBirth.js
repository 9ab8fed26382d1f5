import { Refusal } from '../../../rules/errors/index.js';

/** Also refuses a patient that the studio does not have. `date` may be undefined. */
export async function refuseBeforeBirth(scope, patientId, date, field) {
  const { birthDate } = await scope.patients.get(patientId, { columns: 'birthDate' });
  if (date < birthDate) throw new Refusal('before_birth', { field });
}
