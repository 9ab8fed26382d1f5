// Blood pressure and blood oxygen readings.
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { DateTime } from 'luxon';
import { Refusal } from '../../rules/errors/index.js';
import { refusedReadingSchema } from '../../rules/schemas/readings.js';
import { isFlagged, urgentVitalsIn, VITALS, VITALS_OF } from '../../rules/vitals.js';
import { refuseBeforeBirth } from './common/refuseBeforeBirth.js';
import { markRetracted, refuseIfFiledByForm, STANDING } from './common/retraction.js';
import { raiseConcern } from './concerns/raising.js';
import { findConcerns } from './concerns/reading.js';
import { closeConcerns } from './concerns/resolving.js';
import { getInboxSettings } from './consultations/settings.js';
import { alertMembers } from './notifications.js';

// A phone whose clock is slightly fast should not have its reading refused.
const CLOCK_TOLERANCE_MS = 5 * 60000;

const MOST_CHARTED = 3000;

/** What a member wrote on retracting it is not for the patient. */
const forCaller = (scope, reading) =>
  scope.patient ? omit(reading, 'retractedById', 'retractedByName', 'retractionReason') : reading;

export const getReading = async (scope, id) => forCaller(scope, await scope.readings.get(id));

/** `withReplaced` adds those that a form filed before it was corrected or voided. */
export async function listReadings(scope, patientId, { kind, withReplaced, ...page }) {
  await scope.patients.requireAll([patientId]);
  return scope.readings.page(
    {
      match: { patientId, ...(kind && { kind }) },
      where: [!withReplaced && 'assignmentId IS NULL OR retractedAt IS NULL'],
      orderBy: ['measuredAt', 'id'],
      descending: true,
    },
    page,
  );
}

/** The values of today and the days before it, `days` in all, newest first. */
export async function getTrend(scope, patientId, { kind, days }) {
  await scope.patients.requireAll([patientId]);
  const from = scope
    .localTime()
    .minus({ days: days - 1 })
    .startOf('day')
    .toUTC()
    .toISO();
  const rows = await scope.readings.findAll(
    { patientId, kind, ...STANDING },
    {
      columns: `measuredAt, ${VITALS_OF[kind].join()}`,
      where: ['measuredAt >= :from'],
      params: { from },
      orderBy: ['measuredAt'],
      descending: true,
      limit: MOST_CHARTED + 1,
    },
  );
  return {
    from,
    to: scope.now(),
    points: rows.slice(0, MOST_CHARTED),
    isCutShort: rows.length > MOST_CHARTED,
  };
}

/** A time typed by hand gets no tolerance: it was not read off a fast clock. */
function timeOfMeasuring(scope, { measuredAt, date, time }) {
  const now = scope.now();
  if (date) {
    const typed = DateTime.fromISO(`${date}T${time}`, { zone: scope.studio.timeZone });
    if (typed > scope.localTime()) {
      throw new Refusal('future_date', { field: date > scope.today() ? 'date' : 'time' });
    }
    return typed.toUTC().toISO();
  }
  if (Date.parse(measuredAt) > Date.parse(now) + CLOCK_TOLERANCE_MS) {
    throw new Refusal('future_date', { field: 'measuredAt' });
  }
  return measuredAt < now ? measuredAt : now;
}

export const readingsOfForm = (scope, { id, patientId }) =>
  scope.readings.findAll({ patientId, assignmentId: id, ...STANDING }, { orderBy: ['kind'] });

export async function retractReading(scope, id, { reason }) {
  const reading = await scope.readings.get(id);
  refuseIfFiledByForm(reading);
  const retracted = await markRetracted(scope, 'readings', reading, reason);
  const match = { patientId: reading.patientId, sourceId: id };
  if (reading.retractedAt) {
    await scope.concerns.update({ ...match, outcome: 'retracted' }, { note: reason });
  } else {
    await closeConcerns(scope, match, 'retracted', { note: reason });
  }
  return retracted;
}

/** For a patient of the studio. It alerts nobody: a form raises one concern for all of its answers. */
export async function insertReading(scope, patientId, input) {
  const reading = await scope.readings.create({
    ...input,
    patientId,
    measuredAt: timeOfMeasuring(scope, input),
    source: scope.patient ? 'patient' : 'staff',
    flagged: isFlagged(input),
  });
  scope.changed(['readings'], patientId);
  if (reading.flagged) scope.emitToStudio('reading:flagged', reading);
  return reading;
}

const urgentVitalsOf = async (scope, values) =>
  urgentVitalsIn(values, (await getInboxSettings(scope)).urgentLimits);

export async function createReading(scope, patientId, input) {
  const { measuredAt, date = measuredAt && scope.dateOf(measuredAt) } = input;
  await refuseBeforeBirth(scope, patientId, date, input.date ? 'date' : 'measuredAt');
  const reading = await insertReading(scope, patientId, input);
  const urgentVitals = await urgentVitalsOf(scope, reading);
  const ids = { patientId, readingId: reading.id };
  // A member has seen what they entered, so it needs another person only if it is urgent.
  if (urgentVitals.length > 0 || (reading.flagged && scope.patient)) {
    const detail = {
      ...pick(reading, 'kind', ...VITALS, 'measuredAt'),
      urgentVitals,
      enteredByName: scope.user?.displayName ?? null,
    };
    const level = urgentVitals.length > 0 ? 'urgent' : 'review';
    await raiseConcern(
      scope,
      { patientId, level, source: 'reading', sourceId: reading.id, detail },
      { topics: 'readings', ids },
    );
  } else if (reading.flagged) {
    alertMembers(scope, 'readings', ids);
  }
  return forCaller(scope, reading);
}

/** A value beyond the limits is either a slip or an emergency, and only a person can tell which. */
export async function raiseForRefusedReading(scope, body) {
  const { id: sourceId, ...values } = refusedReadingSchema.safeParse(body).data ?? {};
  const urgentVitals = await urgentVitalsOf(scope, values);
  if (urgentVitals.length === 0) return;
  const kind = values.spo2 === undefined ? 'bp' : 'spo2';
  const given = Object.fromEntries(VITALS.map(vital => [vital, values[vital] ?? null]));
  const detail = { kind, ...given, urgentVitals, isRefused: true };
  const earlier = sourceId ? await findConcerns(scope, { sourceId }) : [];
  if (earlier.some(one => isEqual(one.detail, detail))) return;
  await raiseConcern(
    scope,
    { patientId: scope.patient.id, level: 'urgent', source: 'reading', sourceId, detail },
    { topics: 'readings' },
  );
}
