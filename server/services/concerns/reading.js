// Concerns as members read them.
import groupBy from 'lodash/groupBy.js';
import map from 'lodash/map.js';
import { CONCERN_LEVELS, foldConcerns, priorityOf } from '../../../rules/concerns.js';
import { escalationOf } from '../escalation/steps.js';
import { PATIENT_CARD_COLUMNS, withPatientCard } from '../patients/reading.js';

const LISTED = `concerns.id, patientId, priority, source, sourceId, detail, raisedAt,
  takenBy, takenByName, takenAt, escalatingSince, escalationStage`;
const WITH_OUTCOME = `${LISTED}, isOpen, outcome, resolvedAt, resolvedByName, note`;
const WITH_PATIENT = 'CROSS JOIN patients ON patients.id = concerns.patientId';
const MOST_PRESSING_FIRST = ['priority', 'raisedAt', 'concerns.id'];

function withLevel(row) {
  row.level = CONCERN_LEVELS[row.priority];
  // Set rather than deleted, which would make the row slower to serialise.
  row.priority = undefined;
  return row;
}

const present = row => withPatientCard(withLevel(row));

export const listConcerns = (scope, { patientId, level, ...page }) =>
  scope.concerns.page(
    {
      columns: `${LISTED}, ${PATIENT_CARD_COLUMNS}`,
      join: WITH_PATIENT,
      match: {
        isOpen: true,
        ...(patientId && { patientId }),
        ...(level && { priority: priorityOf(level) }),
      },
      orderBy: MOST_PRESSING_FIRST,
      present,
    },
    page,
  );

export async function getConcern(scope, id) {
  const concern = await scope.concerns.get(id, {
    columns: `${WITH_OUTCOME}, escalatedAt, ${PATIENT_CARD_COLUMNS}`,
    join: WITH_PATIENT,
  });
  return { ...present(concern), ...(await escalationOf(scope, concern)) };
}

/** Oldest first. `match` is as for a table. */
export const findConcerns = async (scope, match) =>
  (await scope.concerns.findAll(match, { columns: WITH_OUTCOME, orderBy: ['raisedAt', 'id'] })).map(
    withLevel,
  );

/** By patient. Those who have none are left out. */
export const openConcernsOf = async (scope, patientId) =>
  groupBy(await findConcerns(scope, { patientId, isOpen: true }), 'patientId');

/** The query that meets each patient with an open concern once, at their most pressing one. */
const ONE_PER_PATIENT = {
  match: { isOpen: true },
  where: [
    `concerns.id = (SELECT own.id FROM concerns own WHERE own.patientId = concerns.patientId
      AND own.isOpen = 1 ORDER BY own.priority, own.raisedAt, own.id LIMIT 1)`,
  ],
};

/** For `scope.countEach`. */
export const patientsToReview = scope => [
  scope.concerns,
  { match: { isOpen: true }, groupBy: 'patientId' },
];

// 0.1.0 listed forms here, so a row that has one still carries its id, title and answers.
function asWorklistRow({ id, raisedAt: since, patient }, concerns) {
  const groups = foldConcerns(concerns);
  const form = groups.find(({ source }) => source === 'answer');
  return {
    id: form?.sourceId ?? id,
    since,
    title: form?.detail.title ?? null,
    missedCount: null,
    headline: form ? { concerns: form.detail.lines, concernCount: form.detail.lineCount } : null,
    patient,
    level: groups[0].level,
    concerns: groups,
  };
}

/** Needs review: one row for each patient, with their concerns folded. */
export async function listPatientsToReview(scope, page) {
  const { items, nextCursor } = await scope.concerns.page(
    {
      ...ONE_PER_PATIENT,
      columns: `${MOST_PRESSING_FIRST}, patientId, ${PATIENT_CARD_COLUMNS}`,
      join: WITH_PATIENT,
      orderBy: MOST_PRESSING_FIRST,
      present: withPatientCard,
    },
    page,
  );
  const open = await openConcernsOf(scope, map(items, 'patientId'));
  // A colleague may have resolved some between the two queries.
  const rows = items.filter(({ patientId }) => open[patientId]);
  return { items: rows.map(row => asWorklistRow(row, open[row.patientId])), nextCursor };
}
