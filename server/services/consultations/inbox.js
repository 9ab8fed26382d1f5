// Threads as the inbox shows them.
import { THREAD_STATES } from '../../../rules/threadState.js';
import { PATIENT_CARD_COLUMNS, withPatientCard } from '../patients/reading.js';
import { matchingPatients } from '../patients/search.js';

const THREAD_QUERY = {
  columns: `consultations.*, ${PATIENT_CARD_COLUMNS},
    (SELECT GROUP_CONCAT(CONCAT(userId, ' ', countBefore)) FROM unreads WHERE threadId = consultations.id) AS unread`,
  join: 'JOIN patients ON patients.id = consultations.patientId',
};

function present(row) {
  const thread = withPatientCard(row);
  const pairs = thread.unread?.split(',') ?? [];
  thread.unread = {};
  thread.unreadFor = pairs.map(pair => {
    const [userId, countBefore] = pair.split(' ');
    thread.unread[userId] = thread.patientMessageCount - countBefore;
    return userId;
  });
  return thread;
}

export const getConsultation = async (scope, id) =>
  present(await scope.consultations.get(id, THREAD_QUERY));

export function listConsultations(scope, { state, q, patientId, ...page }) {
  const search = q && matchingPatients('consultations.patientId', q);
  return scope.consultations.page(
    {
      ...THREAD_QUERY,
      match: { ...(state && { state }), ...(patientId && { patientId }) },
      where: [search?.condition],
      params: search?.params,
      orderBy: ['consultations.inboxKey', 'consultations.id'],
      present,
    },
    page,
  );
}

export async function countConsultations(scope) {
  const rows = await scope.consultations.select({
    columns: 'state, COUNT(*) AS total',
    groupBy: 'state',
  });
  const totalIn = state => rows.find(row => row.state === state)?.total ?? 0;
  return {
    ...Object.fromEntries(THREAD_STATES.map(state => [state, totalIn(state)])),
    unread: await scope.unreads.count({ userId: scope.user.id }),
  };
}
