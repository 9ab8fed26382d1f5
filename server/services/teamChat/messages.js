import { Refusal } from '../../../rules/errors/index.js';
import { alertMembers } from '../notifications.js';
import { PATIENT_CARD_COLUMNS, withPatientCard } from '../patients/reading.js';
import { getOwnConversation, reloadChatsOf } from './conversations.js';

// A card is read from the file each time, so that a deleted patient leaves no copy in a chat.
const WITH_CARD = {
  columns: `chat_messages.*, ${PATIENT_CARD_COLUMNS}`,
  join: 'LEFT JOIN patients ON patients.id = chat_messages.patientId',
};

function present(row) {
  row.senderKind = 'staff';
  return row.patientId ? withPatientCard(row) : Object.assign(row, { patient: null });
}

export const getChatMessage = async (scope, id) =>
  present(await scope.chatMessages.get(id, WITH_CARD));

export async function listChatMessages(scope, threadId, { fromSeq, toSeq, ...page }) {
  await getOwnConversation(scope, threadId);
  return scope.chatMessages.page(
    {
      ...WITH_CARD,
      match: { threadId },
      where: [fromSeq && 'seq >= :fromSeq', toSeq != null && 'seq <= :toSeq'],
      params: { fromSeq, toSeq },
      orderBy: ['seq'],
      descending: true,
      present,
    },
    page,
  );
}

/** Moves on past the member's own messages too, so the one after `readSeq` is always unread. */
async function readUpTo(scope, { id: threadId, readSeq, lastSeq }, seq) {
  const userId = scope.user.id;
  const firstUnread =
    seq < lastSeq &&
    (await scope.chatMessages.findOne(
      { threadId },
      {
        columns: 'MIN(seq) AS seq',
        where: ['seq > :seq', 'senderId <> :userId'],
        params: { seq: Math.max(seq, readSeq), userId },
      },
    ));
  await scope.conversationMembers.update(
    { conversationId: threadId, userId },
    { readSeq: firstUnread?.seq ? firstUnread.seq - 1 : lastSeq },
  );
}

export async function sendChatMessage(scope, threadId, { lastSeenSeq, ...input }) {
  const conversation = await getOwnConversation(scope, threadId);
  const members = await scope.conversationMembers.findAll({
    conversationId: threadId,
    formerName: null,
  });
  if (members.length < 2) throw new Refusal('nobody_left');
  if (input.patientId) await scope.patients.requireAll([input.patientId], 'patientId');

  const { id, seq, sentAt } = await scope.chatMessages.create({
    ...input,
    threadId,
    seq: conversation.lastSeq + 1,
    senderId: scope.user.id,
    senderName: scope.user.displayName,
    senderTitle: scope.user.title,
    hasPatientCard: Boolean(input.patientId),
    sentAt: scope.now(),
  });
  await scope.conversations.save(conversation, { lastSeq: seq, lastMessageAt: sentAt });
  await readUpTo(scope, { ...conversation, lastSeq: seq }, lastSeenSeq ?? seq);

  const message = await getChatMessage(scope, id);
  const userIds = members.map(({ userId }) => userId);
  scope.emit({ userIds }, 'chat:message', message);
  alertMembers(scope, 'chat', { conversationId: threadId }, userIds);
  return message;
}

export async function markChatRead(scope, threadId, { seq }) {
  const conversation = await getOwnConversation(scope, threadId);
  if (seq <= conversation.readSeq) return;
  await readUpTo(scope, conversation, seq);
  reloadChatsOf(scope, [scope.user.id]);
}
