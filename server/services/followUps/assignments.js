// Assignments as staff and patients read them.
import pick from 'lodash/pick.js';
import { PATIENT_CARD_COLUMNS, withPatientCard } from '../patients/reading.js';
import { markOverdue } from './series.js';

const JOINS = `JOIN patients ON patients.id = assignments.patientId
  JOIN template_versions ON template_versions.templateId = assignments.templateId
    AND template_versions.version = assignments.templateVersion`;
const COLUMNS = `assignments.*, template_versions.title, ${PATIENT_CARD_COLUMNS}`;
const WITH_QUESTIONS = { columns: `${COLUMNS}, template_versions.questions`, join: JOINS };
const BY_DUE_DATE = ['assignments.dueDate', 'assignments.id'];

const presentWithQuestions = row => ({
  ...withPatientCard(row),
  questions: JSON.parse(row.questions),
});

export const forPatient = assignment =>
  pick(assignment, [
    'id',
    'templateId',
    'patientId',
    'title',
    'questions',
    'dueDate',
    'recurrenceDays',
    'state',
    'answers',
    'submittedAt',
    'archivedRecordId',
    'remindedAt',
  ]);

export async function getAssignment(scope, id) {
  await markOverdue(scope);
  return presentWithQuestions(await scope.assignments.get(id, WITH_QUESTIONS));
}

export async function listAssignments(scope, { patientId, state, ...page }) {
  await markOverdue(scope);
  return scope.assignments.page(
    {
      columns: COLUMNS,
      join: JOINS,
      match: { ...(patientId && { patientId }), ...(state && { state }) },
      orderBy: BY_DUE_DATE,
      // What is still to do reads soonest first; a history reads latest first.
      descending: !['pending', 'overdue'].includes(state),
      present: withPatientCard,
    },
    page,
  );
}

// A missed form is offered only until a later one of its series opens or is answered.
const NOT_SUPERSEDED = `NOT EXISTS (SELECT 1 FROM assignments later
  WHERE later.patientId = assignments.patientId AND later.seriesId = assignments.seriesId AND later.dueDate > assignments.dueDate
    AND (later.state = 'submitted' OR later.opensOn <= :today))`;

export async function listOwnAssignments(scope, page) {
  await markOverdue(scope);
  return scope.assignments.page(
    {
      ...WITH_QUESTIONS,
      match: { state: ['pending', 'overdue'] },
      where: ['assignments.opensOn <= :today', NOT_SUPERSEDED],
      params: { today: scope.today() },
      orderBy: BY_DUE_DATE,
      present: row => forPatient(presentWithQuestions(row)),
    },
    page,
  );
}
