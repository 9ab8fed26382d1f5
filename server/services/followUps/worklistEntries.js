// The worklists that no index can answer: each depends on all of a patient's open forms.
import groupBy from 'lodash/groupBy.js';
import { announcing, perPatient } from '../common/perPatient.js';

/** A series has at most two entries: its latest missed form, and its next one. */
function entriesOfSeries(forms) {
  const missed = forms.filter(({ state }) => state === 'overdue');
  const next = forms.find(({ state }) => state === 'pending');
  return [
    missed.length > 0 && {
      list: 'overdue',
      since: missed.map(({ dueDate }) => dueDate).sort()[0],
      id: missed.at(-1).id,
      missedCount: missed.length,
    },
    // Stored however far off it is, so that the passing of a day changes no row.
    next && { list: 'dueSoon', since: next.dueDate, id: next.id },
  ].filter(Boolean);
}

function entriesOfPatient(rows) {
  const [{ patientId, status, createdAt, seriesId }] = rows;
  if (seriesId) return Object.values(groupBy(rows, 'seriesId')).flatMap(entriesOfSeries);
  return status === 'active' ? [{ list: 'unscheduled', since: createdAt, id: patientId }] : [];
}

async function refresh(scope, patientIds) {
  const rows = await scope.patients.findAll(
    { id: patientIds },
    {
      columns: `patients.id AS patientId, status, patients.createdAt,
        assignments.id, seriesId, ordinal, state, dueDate`,
      join: `LEFT JOIN assignments ON assignments.patientId = patients.id
        AND state IN ('pending', 'overdue') AND (state = 'pending' OR isChased = 1)`,
    },
  );
  const byPatient = groupBy(
    rows.sort((a, b) => a.ordinal - b.ordinal),
    'patientId',
  );
  await scope.worklistEntries.destroy({ patientId: patientIds });
  await scope.worklistEntries.createMany(
    Object.entries(byPatient).flatMap(([patientId, own]) =>
      entriesOfPatient(own).map(entry => ({ ...entry, patientId })),
    ),
  );
}

export const worklistEntries = perPatient(
  { assignments: ['state', 'dueDate', 'isChased', 'seriesId', 'ordinal'], patients: ['status'] },
  refresh,
);

export const worklistEvents = announcing(
  { assignments: 'any', awaitedDates: 'any', patients: ['status'] },
  ['assignments'],
);
