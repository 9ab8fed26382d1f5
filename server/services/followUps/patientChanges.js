// What adding, archiving, regrouping or deleting patients does to their follow-ups.
import { OPEN_STATES } from '../../../rules/followUps/rescheduling.js';
import { perPatient } from '../common/perPatient.js';
import { finishBacklogOf } from './backlog.js';
import { applyEnrolmentRules } from './enrolment.js';
import { cancelledAs } from './series.js';

async function cancelForArchived(scope, patientIds) {
  const patientId = await scope.patients.distinct(
    'id',
    { id: patientIds },
    { where: ["status = 'archived'"] },
  );
  if (patientId.length === 0) return;
  await scope.assignments.update({ patientId, state: OPEN_STATES }, cancelledAs('archived'));
  await scope.awaitedDates.destroy({ patientId });
  await scope.enrolments.destroy({ patientId });
}

export const followUpsOfPatients = perPatient(
  { patients: ['status'], patientTags: ['tagId'], patientDiagnoses: ['diagnosisId'] },
  async (scope, patientIds) => {
    // Work that was accepted earlier did not foresee this change, so it goes first.
    await finishBacklogOf(scope, patientIds);
    await cancelForArchived(scope, patientIds);
    await applyEnrolmentRules(scope, patientIds);
  },
);
