// Threads as the inbox lists and counts them.
import { matchKey } from '../../../rules/text.js';
import { COUNT_CEILING, INBOX_FILTERS, RANKS, THREAD_STATES } from '../../../rules/threadState.js';
import { PATIENT_CARD_COLUMNS, withPatientCard } from '../patients/reading.js';
import { matchingPatients } from '../patients/search.js';
import { searchThreads, withHits } from './search.js';
import { WITH_PATIENT } from './threads.js';

const LISTED = `inboxKey < '${RANKS.blank}'`;
const OPEN_OR_NEEDS_DOCTOR = `inboxKey < '${RANKS.settled}'`;

const FILTERS = {
  mine: 'claimedBy = :userId',
  unclaimed: "claimedBy IS NULL AND state <> 'closed'",
  unread: 'consultations.id IN (SELECT threadId FROM unreads WHERE userId = :userId)',
  urgent: 'isUrgent = 1',
  needsDoctor: 'needsDoctor = 1',
};

const ROWS = {
  columns: `consultations.id, consultations.studioId, patientId, state, claimedBy, claimedByName,
    waitingSince, isUrgent, alarms, needsDoctor, lastMessageAt, lastMessage, lastSeq, inboxKey,
    ${PATIENT_CARD_COLUMNS},
    (SELECT GROUP_CONCAT(userId) FROM unreads WHERE threadId = consultations.id) AS unreadFor,
    COALESCE(patientMessageCount - own.countBefore, 0) AS unreadCount,
    own.fromSeq AS unreadFromSeq, own.mentionSeq`,
  join: `${WITH_PATIENT}
    LEFT JOIN unreads own ON own.threadId = consultations.id AND own.userId = :userId`,
  present(row) {
    row.unreadFor = row.unreadFor?.split(',') ?? [];
    return withPatientCard(row);
  },
};

function filteredBy(scope, { state, withNeedsDoctor, patientId, ...filters }) {
  const isWidened = state === 'open' && withNeedsDoctor;
  return {
    match: { ...(state && !isWidened && { state }), ...(patientId && { patientId }) },
    where: [
      isWidened ? OPEN_OR_NEEDS_DOCTOR : LISTED,
      ...INBOX_FILTERS.filter(name => filters[name]).map(name => FILTERS[name]),
    ],
    params: { userId: scope.user.id },
    orderBy: ['consultations.inboxKey', 'consultations.id'],
  };
}

export async function listConsultations(scope, { q, searchIn, cursor, limit, ...filters }) {
  const threads = filteredBy(scope, filters);
  const pageOf = (narrowing, paging) =>
    scope.consultations.page({ ...ROWS, ...threads, ...narrowing }, paging);
  const needle = q && matchKey(q);
  if (!needle) return pageOf({}, { cursor, limit });

  const byPatient = matchingPatients('consultations.patientId', q);
  if (searchIn === 'patients') {
    const where = [...threads.where, byPatient.condition];
    return pageOf({ where, params: { ...threads.params, ...byPatient.params } }, { cursor, limit });
  }
  const search = { threads, needle, byPatient: searchIn !== 'messages' && byPatient };
  const found = await searchThreads(scope, search, { cursor, limit });
  const page = await pageOf({ match: { id: [...found.keys()] } }, { limit });
  return { ...page, items: await withHits(scope, page.items, found, q) };
}

const COUNTED = {
  ...Object.fromEntries(
    THREAD_STATES.map(state => [state, `consultations WHERE state = '${state}' AND ${LISTED}`]),
  ),
  unread: 'unreads WHERE userId = :userId',
  mine: `consultations WHERE ${FILTERS.mine}`,
  urgent: `consultations WHERE ${FILTERS.urgent}`,
  needsDoctor: `consultations WHERE ${FILTERS.needsDoctor}`,
};

const COUNT_COLUMNS = Object.entries(COUNTED)
  .map(
    ([name, rows]) => `(SELECT COUNT(*) FROM
      (SELECT 1 FROM ${rows} AND studioId = :studioId LIMIT ${COUNT_CEILING}) counted) AS \`${name}\``,
  )
  .join();

export const countConsultations = scope =>
  scope.studios.get(scope.studioId, { columns: COUNT_COLUMNS, params: { userId: scope.user.id } });
