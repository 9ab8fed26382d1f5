// Threads as the inbox lists and counts them.
import { matchKey } from '../../../rules/text.js';
import { COUNT_CEILING, INBOX_FILTERS, RANKS, THREAD_STATES } from '../../../rules/threadState.js';
import { splitIds } from '../patients/groups.js';
import { PATIENT_CARD_COLUMNS, withPatientCard } from '../patients/reading.js';
import { matchingPatients } from '../patients/search.js';
import { searchThreads, withHits } from './search.js';
import { threadFields, WITH_PATIENT } from './threads.js';

const FILTERS = {
  mine: 'claimedBy = :userId',
  unclaimed: "claimedBy IS NULL AND state <> 'closed'",
  unread: 'consultations.id IN (SELECT threadId FROM unreads WHERE userId = :userId)',
  urgent: 'isUrgent = 1',
  needsDoctor: 'needsDoctor = 1',
};

const COLUMNS = `consultations.id, patientId, state, claimedBy, claimedByName,
  waitingSince, isUrgent, concerns, needsDoctor, lastMessageAt, lastMessage, lastSeq, inboxKey,
  own.fromSeq, own.messageCount, own.mentionSeq, ${PATIENT_CARD_COLUMNS}`;
const UNREAD_FOR = `(SELECT GROUP_CONCAT(userId) FROM unreads WHERE threadId = consultations.id)`;
const JOINS = `${WITH_PATIENT}
  LEFT JOIN unreads own ON own.threadId = consultations.id AND own.userId = :userId`;

function presentRow(scope, row, isBrief) {
  const shown = threadFields(withPatientCard(row));
  shown.unreadCount = row.messageCount ?? 0;
  shown.unreadFromSeq = row.fromSeq ?? undefined;
  shown.mentionSeq = row.mentionSeq || undefined;
  if (isBrief) return shown;
  shown.studioId = scope.studioId;
  shown.unreadFor = splitIds(row.unreadFor);
  return shown;
}

// Sorting a few unread threads is quick. With many, walking the inbox fills a page sooner.
const MANY_UNREAD = 100;
const UNREAD_AMONG_MANY = `(SELECT COUNT(*) FROM unreads
  WHERE threadId = consultations.id AND userId = :userId) > 0`;

async function hasManyUnread(scope) {
  const query = { columns: '1 AS one', limit: MANY_UNREAD };
  return (await scope.unreads.findAll({ userId: scope.user.id }, query)).length === MANY_UNREAD;
}

async function filteredBy(scope, { state, withNeedsDoctor, patientId, ...filters }) {
  const isUnreadCommon = filters.unread && (await hasManyUnread(scope));
  const conditions = { ...FILTERS, ...(isUnreadCommon && { unread: UNREAD_AMONG_MANY }) };
  const findsFew =
    filters.mine || filters.urgent || filters.needsDoctor || (filters.unread && !isUnreadCommon);
  // A unary plus keeps SQLite from walking the whole inbox in order for the sake of a few rows.
  const column = name => `${findsFew ? '+' : ''}consultations.${name}`;
  const isWidened = state === 'open' && withNeedsDoctor;
  return {
    match: patientId ? { patientId } : {},
    where: [
      state && !isWidened && `${column('state')} = :state`,
      `${column('inboxKey')} < '${isWidened ? RANKS.settled : RANKS.blank}'`,
      ...INBOX_FILTERS.filter(name => filters[name]).map(name => conditions[name]),
    ],
    params: { userId: scope.user.id, state },
    orderBy: [column('inboxKey'), column('id')],
  };
}

export async function listConsultations(scope, query) {
  const { q, searchIn, brief, cursor, limit, ...filters } = query;
  const threads = await filteredBy(scope, filters);
  const present = row => presentRow(scope, row, brief);
  const columns = brief ? COLUMNS : `${COLUMNS}, alarms, ${UNREAD_FOR} AS unreadFor`;
  const pageOf = (narrowing, paging) =>
    scope.consultations.page({ columns, join: JOINS, present, ...threads, ...narrowing }, paging);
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

export function countConsultations(scope) {
  const params = { userId: scope.user.id };
  const counted = (table, query) => [table, { ...query, params, limit: COUNT_CEILING }];
  const threads = query => counted(scope.consultations, query);
  const inState = state => threads({ match: { state }, where: [`inboxKey < '${RANKS.blank}'`] });
  return scope.countEach({
    ...Object.fromEntries(THREAD_STATES.map(state => [state, inState(state)])),
    unread: counted(scope.unreads, { match: params }),
    mine: threads({ where: [FILTERS.mine] }),
    urgent: threads({ where: [FILTERS.urgent] }),
    needsDoctor: threads({ where: [FILTERS.needsDoctor] }),
  });
}
