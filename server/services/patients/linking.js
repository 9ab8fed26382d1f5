// Links a patient's companion app to their file.
import { randomUUID } from 'node:crypto';
import times from 'lodash/times.js';
import { Refusal } from '../../../rules/errors/index.js';
import { randomCode } from '../accounts/secrets.js';
import { endSessions, startSession } from '../accounts/sessions.js';
import { getPatient } from './reading.js';

// The only query across studios, since a linking patient is known only by their code.
const studioWithPatientCode = (scope, codes) =>
  scope.unscoped.studios.findOne(
    {},
    {
      where: ['id = (SELECT studioId FROM patients WHERE inviteCode IN (:codes) LIMIT 1)'],
      params: { codes },
    },
  );

export async function unusedInviteCodes(scope, count) {
  const codes = [...new Set(times(count, () => randomCode(6)))];
  const isTaken = await studioWithPatientCode(scope, codes);
  return codes.length === count && !isTaken ? codes : unusedInviteCodes(scope, count);
}

const saveLink = (scope, patient, changes) =>
  scope.patients.save(patient, { ...changes, updatedAt: scope.now() });

export async function linkPatient(anonymous, { inviteCode, birthDate }) {
  const studio = await studioWithPatientCode(anonymous, [inviteCode]);
  if (!studio) throw new Refusal('wrong_link_details');
  const scope = anonymous.runtime.openScope({ studio });
  return scope.write(async () => {
    const patient = await scope.patients.findOne({
      inviteCode,
      birthDate,
      linkedPatientUserId: null,
    });
    if (!patient) throw new Refusal('wrong_link_details');
    await saveLink(scope, patient, { linkedPatientUserId: randomUUID() });
    scope.changed(['patients'], patient.id);
    return startSession(scope, { patientId: patient.id });
  });
}

/** Issues a new code and signs the old phone out. */
export async function renewInviteCode(scope, id) {
  const patient = await scope.patients.get(id);
  const [inviteCode] = await unusedInviteCodes(scope, 1);
  await saveLink(scope, patient, { inviteCode, linkedPatientUserId: null });
  await endSessions(scope, { patientId: id });
  scope.changed(['patients', 'consultations'], id);
  return getPatient(scope, id);
}
