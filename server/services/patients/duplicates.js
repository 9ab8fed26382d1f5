import { matchKey } from '../../../rules/text.js';
import { PATIENT_CARD_COLUMNS, withPatientCard } from './reading.js';

const MOST_SHOWN = 5;

async function patientsWith(scope, match) {
  const rows = await scope.patients.findAll(match, { columns: PATIENT_CARD_COLUMNS });
  return rows.map(row => withPatientCard(row).patient);
}

/** Patients, archived ones too, who may be the person about to be saved. */
export async function findDuplicates(scope, { name, birthDate, idNumber, exceptId }) {
  const sameId = idNumber ? await patientsWith(scope, { idNumber }) : [];
  const sameBirth = (await patientsWith(scope, { birthDate })).filter(
    patient =>
      matchKey(patient.name) === matchKey(name) && !sameId.some(({ id }) => id === patient.id),
  );
  const items = [
    ...sameId.map(patient => ({ ...patient, reason: 'idNumber' })),
    ...sameBirth.map(patient => ({ ...patient, reason: 'nameAndBirthDate' })),
  ];
  return {
    items: items.filter(({ id }) => id !== exceptId).slice(0, MOST_SHOWN),
    nextCursor: null,
  };
}
