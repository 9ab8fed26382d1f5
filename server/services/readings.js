// Blood pressure and blood oxygen readings.
import { Refusal } from '../../rules/errors/index.js';
import { isFlagged } from '../../rules/vitals.js';
import { alertMembers } from './notifications.js';

// A phone whose clock is slightly fast should not have its reading refused.
const CLOCK_TOLERANCE_MS = 5 * 60000;

export const getReading = (scope, id) => scope.readings.get(id);

export async function listReadings(scope, patientId, { kind, ...page }) {
  await scope.patients.requireAll([patientId]);
  return scope.readings.page(
    {
      match: { patientId, ...(kind && { kind }) },
      orderBy: ['measuredAt', 'id'],
      descending: true,
    },
    page,
  );
}

export const createReading = (scope, patientId, input) =>
  scope.write(async () => {
    await scope.patients.requireAll([patientId]);
    const now = scope.now();
    if (Date.parse(input.measuredAt) > Date.parse(now) + CLOCK_TOLERANCE_MS) {
      throw new Refusal('future_date', { field: 'measuredAt' });
    }
    const reading = await scope.readings.create({
      ...input,
      patientId,
      measuredAt: input.measuredAt < now ? input.measuredAt : now,
      source: scope.patient ? 'patient' : 'staff',
      flagged: isFlagged(input),
    });
    scope.changed(['readings'], patientId);
    if (reading.flagged) {
      scope.emitToStudio('reading:flagged', reading);
      alertMembers(scope, 'readings', { patientId, readingId: reading.id });
    }
    return reading;
  });
