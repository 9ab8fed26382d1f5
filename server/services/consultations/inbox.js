// Threads as the inbox lists and counts them.
import { matchKey } from '../../../rules/text.js';
import { COUNT_CEILING, INBOX_FILTERS, RANKS, THREAD_STATES } from '../../../rules/threadState.js';
import { PATIENT_CARD_COLUMNS, withPatientCard } from '../patients/reading.js';
import { matchingPatients } from '../patients/search.js';
import { searchThreads, withHits } from './search.js';
import { threadFields, WITH_PATIENT } from './threads.js';
import { marksFor } from './unreadMarks.js';

const LISTED = `inboxKey < '${RANKS.blank}'`;
const OPEN_OR_NEEDS_DOCTOR = `inboxKey < '${RANKS.settled}'`;

const FILTERS = {
  mine: 'claimedBy = :userId',
  unclaimed: "claimedBy IS NULL AND state <> 'closed'",
  unread: 'consultations.id IN (SELECT threadId FROM unreads WHERE userId = :userId)',
  urgent: 'isUrgent = 1',
  needsDoctor: 'needsDoctor = 1',
};

const COLUMNS = `consultations.id, consultations.studioId, patientId, state, claimedBy, claimedByName,
  waitingSince, isUrgent, alarms, needsDoctor, lastMessageAt, lastMessage, lastSeq, inboxKey,
  unreadMarks, patientMessageCount, ${PATIENT_CARD_COLUMNS}`;

function presentRow(row, userId) {
  const { unreadFor, own } = marksFor(row, userId);
  const shown = threadFields(withPatientCard(row));
  shown.unreadFor = unreadFor;
  shown.unreadCount = own ? row.patientMessageCount - own.countBefore : 0;
  shown.unreadFromSeq = own?.fromSeq;
  shown.mentionSeq = own?.mentionSeq || undefined;
  return shown;
}

// Sorting a few unread threads is quick. With many, walking the inbox fills a page sooner.
const MANY_UNREAD = 100;
const UNREAD_AMONG_MANY = 'INSTR(unreadMarks, :userId) > 0';

async function hasManyUnread(scope) {
  const query = { columns: '1 AS one', limit: MANY_UNREAD };
  return (await scope.unreads.findAll({ userId: scope.user.id }, query)).length === MANY_UNREAD;
}

async function filteredBy(scope, { state, withNeedsDoctor, patientId, ...filters }) {
  const conditions =
    filters.unread && (await hasManyUnread(scope))
      ? { ...FILTERS, unread: UNREAD_AMONG_MANY }
      : FILTERS;
  const isWidened = state === 'open' && withNeedsDoctor;
  return {
    match: { ...(state && !isWidened && { state }), ...(patientId && { patientId }) },
    where: [
      isWidened ? OPEN_OR_NEEDS_DOCTOR : LISTED,
      ...INBOX_FILTERS.filter(name => filters[name]).map(name => conditions[name]),
    ],
    params: { userId: scope.user.id },
    orderBy: ['consultations.inboxKey', 'consultations.id'],
  };
}

export async function listConsultations(scope, { q, searchIn, cursor, limit, ...filters }) {
  const threads = await filteredBy(scope, filters);
  const present = row => presentRow(row, scope.user.id);
  const pageOf = (narrowing, paging) =>
    scope.consultations.page(
      { columns: COLUMNS, join: WITH_PATIENT, present, ...threads, ...narrowing },
      paging,
    );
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
