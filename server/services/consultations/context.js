// What a clinician needs to know about the patient before answering.
import { STANDING } from '../common/retraction.js';
import { getPatient } from '../patients/reading.js';

export async function getThreadContext(scope, patientId) {
  const { diagnosisIds, tagIds, chadsVasc } = await getPatient(scope, patientId);
  const latestReading = kind =>
    scope.readings.findOne(
      { patientId, kind, ...STANDING },
      { orderBy: ['measuredAt', 'id'], descending: true },
    );
  const [medications, ...readings] = await Promise.all([
    scope.records.findOne(
      { patientId, ...STANDING },
      {
        columns: 'medications AS text, date',
        where: ["medications <> ''"],
        orderBy: ['date', 'createdAt', 'id'],
        descending: true,
      },
    ),
    latestReading('bp'),
    latestReading('spo2'),
  ]);
  return { diagnosisIds, tagIds, chadsVasc, medications, readings: readings.filter(Boolean) };
}
