// What patients' apps are told: that a form has opened, and reminders before and after it is due.
import map from 'lodash/map.js';
import { addDays } from '../../../rules/calendar.js';
import { OPENS_DAYS_AHEAD } from '../../../rules/followUps/dueDates.js';
import { forPatient, IS_OFFERED, PATIENTS_COLUMNS, WITH_PATIENT } from './assignments.js';
import { inSlices } from '../common/slices.js';
import { markOverdue } from './overdue.js';
import { formsOf } from './templates.js';

const DAYTIME = { from: 9, until: 20 };
const DAYS_BEFORE = 1;
// After longer downtime, a missed form is a matter for the worklist.
const LATEST_DAYS_AFTER = 7;
const QUIET_HOURS = 4;
const EVENTS_PER_TURN = 25;

// An assignment's `noticeStage` only rises, so each notice goes out once.
export const STAGES = { unannounced: 0, announced: 1, remindedBefore: 2, remindedAfter: 3 };

/** The forms that a linked patient's app is offering now. */
export const findOffered = (scope, match, { where = [], params, ...query } = {}) =>
  scope.assignments.findAll(match, {
    columns: `${PATIENTS_COLUMNS}, seriesId`,
    join: WITH_PATIENT,
    where: [...where, IS_OFFERED, 'patients.linkedPatientUserId IS NOT NULL'],
    params: { ...params, today: scope.today() },
    ...query,
  });

async function tell(scope, event, assignments, changes) {
  if (assignments.length === 0) return;
  await scope.assignments.update({ id: map(assignments, 'id') }, changes);
  const formOf = await formsOf(scope, assignments);
  const emit = assignment =>
    scope.runtime.realtime.emit(
      { patientIds: [assignment.patientId] },
      event,
      forPatient({ ...assignment, ...changes, ...formOf(assignment) }),
    );
  scope.afterCommit(() => inSlices(assignments, slice => slice.forEach(emit), EVENTS_PER_TURN));
}

const announce = (scope, assignments) =>
  tell(scope, 'assignment:new', assignments, { noticeStage: STAGES.announced });

export const remind = (scope, assignments, noticeStage) =>
  tell(scope, 'assignment:reminder', assignments, { noticeStage, remindedAt: scope.now() });

/** For assignments that were just created. */
export const announceOpenForms = async (scope, created) =>
  announce(scope, await findOffered(scope, { id: map(created, 'id') }));

async function sendStage(scope, { stage, state, dueIn: [first, last] }) {
  const isReminder = stage > STAGES.announced;
  const today = scope.today();
  const query = {
    where: [
      'noticeStage < :stage AND dueDate >= :from AND dueDate <= :to',
      isReminder && 'COALESCE(remindedAt, assignments.createdAt) <= :quietSince',
    ],
    params: {
      stage,
      from: addDays(today, first),
      to: addDays(today, last),
      quietSince: scope.localTime().minus({ hours: QUIET_HOURS }).toUTC().toISO(),
    },
  };
  const candidates = await findOffered(scope, { state }, { ...query, columns: 'assignments.id' });
  await inSlices(map(candidates, 'id'), id =>
    // Found again inside the write, so that nobody who has just answered is reminded.
    scope.write(async () => {
      const assignments = (await findOffered(scope, { id }, query)).filter(
        found => found.state === state,
      );
      await (isReminder ? remind(scope, assignments, stage) : announce(scope, assignments));
    }),
  );
}

const SCHEDULE = [
  { stage: STAGES.announced, state: 'pending', dueIn: [0, OPENS_DAYS_AHEAD] },
  { stage: STAGES.remindedBefore, state: 'pending', dueIn: [0, DAYS_BEFORE] },
  { stage: STAGES.remindedAfter, state: 'overdue', dueIn: [-LATEST_DAYS_AFTER, -1] },
];

export async function sendDueNotices(scope) {
  const { hour } = scope.localTime();
  if (hour < DAYTIME.from || hour >= DAYTIME.until) return;
  await markOverdue(scope);
  for (const notice of SCHEDULE) await sendStage(scope, notice);
}
