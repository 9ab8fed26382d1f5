// Assignments as staff and patients read them.
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { changedLines, noteLines } from '../../../rules/followUps/note.js';
import { OPEN_STATES } from '../../../rules/followUps/rescheduling.js';
import { ASSIGNMENT_STATES } from '../../../rules/schemas/assignments.js';
import { findConcerns } from '../concerns/reading.js';
import { PATIENT_CARD_COLUMNS, withPatientCard } from '../patients/reading.js';
import { eventsOf } from './events.js';
import { formsOf, WITH_VERSION } from './templates.js';

// CROSS makes the database start from the assignments.
export const WITH_PATIENT = 'CROSS JOIN patients ON patients.id = assignments.patientId';
const BY_DUE_DATE = ['assignments.dueDate', 'assignments.id'];

// What patients and staff both see of every assignment.
const SHARED_FIELDS = [
  'id',
  'templateId',
  'patientId',
  'dueDate',
  'recurrenceDays',
  'state',
  'answers',
  'submittedAt',
  'archivedRecordId',
  'remindedAt',
];
const columnsOf = fields => fields.map(field => `assignments.${field}`).join();
export const PATIENTS_COLUMNS = columnsOf([...SHARED_FIELDS, 'templateVersion']);
const NEEDS_REVIEW = `EXISTS (SELECT 1 FROM concerns
  WHERE sourceId = assignments.id AND isOpen = 1) AS needsReview`;
const withReviewFlag = row => Object.assign(row, { needsReview: Boolean(row.needsReview) });
const LIST_COLUMNS = `${columnsOf(SHARED_FIELDS)}, opensOn, planId, ${NEEDS_REVIEW}, endedAs, title`;

export const forPatient = assignment => pick(assignment, [...SHARED_FIELDS, 'title', 'questions']);

export const forStaff = assignment => omit(assignment, ['noticeStage', 'headline', 'isChased']);

/** The whole row, with the title and questions that it was sent with. */
export async function loadAssignment(scope, id, moreColumns = []) {
  const row = await scope.assignments.get(id, {
    columns: [
      'assignments.*, title, questions',
      NEEDS_REVIEW,
      PATIENT_CARD_COLUMNS,
      ...moreColumns,
    ].join(),
    join: `${WITH_PATIENT} ${WITH_VERSION}`,
  });
  return { ...withReviewFlag(withPatientCard(row)), questions: JSON.parse(row.questions) };
}

/** The answers that differ between two submissions, of the questions that both could ask. */
export function changesSince(earlier, later) {
  const linesOf = ({ questions, answers }, other) =>
    noteLines(questions, answers).filter(line =>
      other.questions.some(({ id, text }) => id === line.questionId && text === line.question),
    );
  return {
    since: earlier.submittedAt,
    lines: changedLines(linesOf(earlier, later), linesOf(later, earlier)),
  };
}

async function changesOf(scope, assignment) {
  const { patientId, templateId, submittedAt } = assignment;
  const earlier = await scope.assignments.findOne(
    { patientId, templateId, state: 'submitted' },
    {
      where: ['submittedAt < :submittedAt'],
      params: { submittedAt },
      orderBy: ['submittedAt'],
      descending: true,
    },
  );
  if (!earlier) return null;
  const formOf = await formsOf(scope, [earlier]);
  return changesSince({ ...earlier, ...formOf(earlier) }, assignment);
}

/** One assignment with its log and, once submitted, what changed since the answers before. */
export async function getAssignment(scope, id) {
  const assignment = await loadAssignment(scope, id);
  const { archivedRecordId } = assignment;
  return {
    ...forStaff(assignment),
    events: await eventsOf(scope, assignment),
    concerns: await findConcerns(scope, { sourceId: id }),
    // As they were judged at filing, by the studio's limits and wording.
    lines: archivedRecordId && (await scope.records.get(archivedRecordId)).origin.lines,
    changes: assignment.state === 'submitted' ? await changesOf(scope, assignment) : null,
  };
}

export function listAssignments(scope, { patientId, state, past, ...page }) {
  return scope.assignments.page(
    {
      columns: LIST_COLUMNS,
      join: WITH_VERSION,
      match: { ...(patientId && { patientId }), ...(state && { state }) },
      where: [past && 'assignments.state IN (:pastStates)'],
      params: { pastStates: ASSIGNMENT_STATES.filter(name => name !== 'pending') },
      orderBy: BY_DUE_DATE,
      // What is still to do reads soonest first; a history reads latest first.
      descending: !OPEN_STATES.includes(state),
      present: withReviewFlag,
    },
    page,
  );
}

/** SQL: the patient can see it now. A missed one, only until a later one of its series opens. */
export const IS_OFFERED = `assignments.opensOn <= :today AND (assignments.state = 'pending'
  OR assignments.isChased = 1 AND NOT EXISTS (SELECT 1 FROM assignments later
    WHERE later.seriesId = assignments.seriesId
      AND later.ordinal > assignments.ordinal AND later.opensOn <= :today))`;

export function listOwnAssignments(scope, page) {
  return scope.assignments.page(
    {
      columns: `${PATIENTS_COLUMNS}, title, questions`,
      join: WITH_VERSION,
      match: { state: OPEN_STATES },
      where: [IS_OFFERED],
      params: { today: scope.today() },
      orderBy: BY_DUE_DATE,
      present: row => forPatient({ ...row, questions: JSON.parse(row.questions) }),
    },
    page,
  );
}
