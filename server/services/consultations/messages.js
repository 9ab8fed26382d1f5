// Reading a thread's messages, as staff and as the patient.
import { matchKey } from '../../../rules/text.js';
import { quotedNotices } from '../broadcasts/notices.js';

const PAGE = {
  columns: `id, threadId, patientId, seq, kind, internal, senderId, senderKind, senderName, senderTitle, text,
    imageUrl, extras, withdrawnAt, sentAt`,
  orderBy: ['seq'],
  descending: true,
};

export const CONTAINS_NEEDLE = 'INSTR(searchText, :needle) > 0';

export const forStaff = row => ({
  id: row.id,
  threadId: row.threadId,
  patientId: row.patientId,
  seq: row.seq,
  kind: row.kind,
  internal: row.internal,
  senderId: row.senderId,
  senderKind: row.senderKind,
  senderName: row.senderName,
  senderTitle: row.senderTitle,
  text: row.text,
  imageUrl: row.imageUrl,
  withdrawnAt: row.withdrawnAt,
  sentAt: row.sentAt,
  ...row.extras,
});

/** The only fields of a message that a patient is ever sent. */
export const forPatient = row => ({
  id: row.id,
  threadId: row.threadId,
  seq: row.seq,
  isAutomatic: row.kind === 'notice',
  senderId: row.senderId,
  senderKind: row.senderKind,
  senderName: row.senderName,
  senderTitle: row.senderTitle,
  text: row.withdrawnAt ? '' : row.text,
  imageUrl: row.withdrawnAt ? null : row.imageUrl,
  broadcastId: row.extras?.broadcastId ?? null,
  withdrawnAt: row.withdrawnAt,
  sentAt: row.sentAt,
});

export const getMessage = async (scope, id) => forStaff(await scope.messages.get(id));

export const getOwnMessage = async (scope, id) => forPatient(await scope.messages.get(id));

/** Quotes are read afresh, since a notice can be withdrawn after it was answered. */
async function addQuotes(scope, messages) {
  const answers = messages.filter(({ broadcastId }) => broadcastId);
  const ids = answers.map(({ broadcastId }) => broadcastId);
  const quotes = await quotedNotices(scope, answers[0]?.patientId, ids);
  for (const answer of answers) answer.quote = quotes[answer.broadcastId];
}

export async function listMessages(scope, threadId, { events, q, fromSeq, toSeq, ...paging }) {
  const needle = q && matchKey(q);
  const page = await scope.messages.page(
    {
      ...PAGE,
      match: { threadId },
      where: [
        !events && "kind <> 'event'",
        needle && CONTAINS_NEEDLE,
        fromSeq && 'seq >= :fromSeq',
        toSeq != null && 'seq <= :toSeq',
      ],
      params: { needle, fromSeq, toSeq },
      present: forStaff,
    },
    paging,
  );
  if (page.items.length === 0) await scope.consultations.requireAll([threadId]);
  await addQuotes(scope, page.items);
  return page;
}

export const listOwnMessages = (scope, page) =>
  scope.messages.page(
    {
      ...PAGE,
      match: { internal: false },
      where: ['threadId = (SELECT id FROM consultations WHERE patientId = :patientId)'],
      params: { patientId: scope.patient.id },
      present: forPatient,
    },
    page,
  );
