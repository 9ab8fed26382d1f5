// The studio's worklist as members read it.
import mapValues from 'lodash/mapValues.js';
import { listPatientsToReview, patientsToReview } from '../concerns/reading.js';
import { studioDates } from './studioDates.js';
import { WITH_VERSION } from './templates.js';

const PATIENT_COLUMNS = 'name, sex, birthDate, phone, linkedPatientUserId';

const storedList = (list, query) => ({
  table: 'worklistEntries',
  rows: { match: { list }, ...query },
  columns: 'missedCount, title, headline AS headlineJson',
  join: `LEFT JOIN assignments ON assignments.id = worklist_entries.id ${WITH_VERSION}`,
  sortedBy: 'since',
});

// Longest waiting first, except that new patients lead those with nothing scheduled.
const listsOf = scope => ({
  overdue: storedList('overdue'),
  dueSoon: storedList('dueSoon', { where: ['since <= :horizon'], params: studioDates(scope) }),
  unscheduled: { ...storedList('unscheduled'), descending: true },
  needsDate: {
    table: 'awaitedDates',
    columns: "title, CONCAT('', JSON_OBJECT('planId', planId)) AS headlineJson",
    join: 'LEFT JOIN plans ON plans.id = planId',
    sortedBy: 'createdAt',
  },
});

const present = (row, since) => ({
  id: row.id,
  since,
  title: row.title,
  missedCount: row.missedCount ?? null,
  headline: JSON.parse(row.headlineJson),
  patient: {
    id: row.patientId,
    name: row.name,
    sex: row.sex,
    birthDate: row.birthDate,
    phone: row.phone,
    linkedPatientUserId: row.linkedPatientUserId,
  },
});

export const countWorklist = scope =>
  scope.countEach({
    review: patientsToReview(scope),
    ...mapValues(listsOf(scope), ({ table, rows }) => [scope[table], rows]),
  });

export function listWorklist(scope, { list, ...page }) {
  if (list === 'review') return listPatientsToReview(scope, page);
  const { table, rows, columns, join, sortedBy, descending } = listsOf(scope)[list];
  const { tableName } = scope[table];
  const orderBy = [`${tableName}.${sortedBy}`, `${tableName}.id`];
  return scope[table].page(
    {
      ...rows,
      columns: `${orderBy}, ${tableName}.patientId, ${columns}, ${PATIENT_COLUMNS}`,
      join: `CROSS JOIN patients ON patients.id = ${tableName}.patientId ${join}`,
      orderBy,
      descending,
      present: row => present(row, row[sortedBy]),
    },
    page,
  );
}

/** Midnight brings more forms into "Due soon" without any write, so open screens are told. */
export async function announceNewDay(scope) {
  const { hour, minute } = scope.localTime();
  if (hour === 0 && minute < 15) scope.changed(['assignments']);
}
