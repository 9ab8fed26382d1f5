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

export async function listChatMessages(scope, threadId, page) {
  await getOwnConversation(scope, threadId);
  return scope.chatMessages.page(
    { ...WITH_CARD, match: { threadId }, orderBy: ['seq'], descending: true, present },
    page,
  );
}

const readUpTo = (scope, conversationId, readSeq) =>
  scope.conversationMembers.update({ conversationId, userId: scope.user.id }, { readSeq });

export async function sendChatMessage(scope, threadId, input) {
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
  await readUpTo(scope, threadId, seq);

  const message = await getChatMessage(scope, id);
  const userIds = members.map(({ userId }) => userId);
  scope.emit({ userIds }, 'chat:message', message);
  alertMembers(scope, 'chat', { conversationId: threadId }, userIds);
  return message;
}

export async function markChatRead(scope, threadId, { seq }) {
  const { readSeq, lastSeq } = await getOwnConversation(scope, threadId);
  if (seq <= readSeq) return;
  await readUpTo(scope, threadId, Math.min(seq, lastSeq));
  reloadChatsOf(scope, [scope.user.id]);
}
