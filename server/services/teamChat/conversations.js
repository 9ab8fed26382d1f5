// Private conversations among members. To anyone outside one, the owner too, it does not exist.
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import union from 'lodash/union.js';
import { Refusal } from '../../../rules/errors/index.js';
import { cutText } from '../../../rules/text.js';

const PREVIEW_LENGTH = 80;

const ownConversations = scope => ({
  columns: 'conversations.*, own.readSeq',
  join: `JOIN conversation_members AS own ON own.conversationId = conversations.id
    AND own.userId = :userId AND own.formerName IS NULL`,
  params: { userId: scope.user.id },
});

const withUnreadCount = ({ columns, ...query }) => ({
  ...query,
  columns: `${columns}, (SELECT COUNT(*) FROM chat_messages
    WHERE threadId = conversations.id AND seq > own.readSeq AND senderId <> own.userId) AS unreadCount`,
});

export const getOwnConversation = (scope, id) =>
  scope.conversations.get(id, ownConversations(scope));

export const reloadChatsOf = (scope, userIds) =>
  scope.changed(['conversations'], undefined, { userIds });

const membersOf = (scope, conversationId) =>
  scope.conversationMembers.findAll(
    { conversationId },
    {
      columns: 'conversationId, userId, formerName, users.displayName',
      join: 'JOIN users ON users.id = conversation_members.userId',
      orderBy: ['users.createdAt', 'userId'],
    },
  );

const lastMessagesOf = (scope, id) =>
  scope.conversations.findAll(
    { id },
    {
      columns: 'threadId, senderId, senderName, text, hasPatientCard',
      join: 'JOIN chat_messages ON threadId = conversations.id AND seq = lastSeq',
    },
  );

async function presentAll(scope, rows) {
  const ids = rows.map(({ id }) => id);
  const membersIn = groupBy(await membersOf(scope, ids), 'conversationId');
  const lastIn = keyBy(await lastMessagesOf(scope, ids), 'threadId');
  return rows.map(({ pairKey, readSeq, ...conversation }) => {
    const members = membersIn[conversation.id].map(({ userId, formerName, displayName }) => ({
      id: userId,
      displayName: formerName ?? displayName,
      hasLeft: formerName !== null,
    }));
    const last = lastIn[conversation.id];
    return {
      ...conversation,
      isGroup: !pairKey,
      members,
      memberIds: members.filter(({ hasLeft }) => !hasLeft).map(({ id }) => id),
      unreadFromSeq: conversation.unreadCount > 0 ? readSeq + 1 : null,
      lastMessage: last
        ? {
            senderId: last.senderId,
            senderName: last.senderName,
            text: cutText(last.text, PREVIEW_LENGTH),
            hasPatientCard: Boolean(last.hasPatientCard),
          }
        : null,
    };
  });
}

export async function getConversation(scope, id) {
  const row = await scope.conversations.get(id, withUnreadCount(ownConversations(scope)));
  return (await presentAll(scope, [row]))[0];
}

export async function listConversations(scope, page) {
  const { items, nextCursor } = await scope.conversations.page(
    {
      ...withUnreadCount(ownConversations(scope)),
      orderBy: ['lastMessageAt', 'id'],
      descending: true,
    },
    page,
  );
  return { items: await presentAll(scope, items), nextCursor };
}

/** Two people without a title get the conversation they already have, even after one rejoined. */
export async function startConversation(scope, { id, title, memberIds }) {
  const userIds = union([scope.user.id], memberIds).sort();
  if (userIds.length < 2) throw new Refusal('no_colleague', { field: 'memberIds' });
  if ((await scope.members.count({ id: userIds })) < userIds.length) {
    throw new Refusal('not_found', { field: 'memberIds' });
  }
  const pairKey = userIds.length === 2 && !title ? userIds.join(' ') : null;
  reloadChatsOf(scope, userIds);

  const existing = pairKey && (await scope.conversations.findOne({ pairKey }));
  if (existing) {
    await scope.conversationMembers.update({ conversationId: existing.id }, { formerName: null });
    return getConversation(scope, existing.id);
  }
  const { id: conversationId } = await scope.conversations.create({
    id,
    title,
    pairKey,
    lastMessageAt: scope.now(),
  });
  await scope.conversationMembers.createMany(userIds.map(userId => ({ conversationId, userId })));
  return getConversation(scope, conversationId);
}

/** For a member who is being removed. */
export const leaveConversations = (scope, { id, displayName }) =>
  scope.conversationMembers.update({ userId: id }, { formerName: displayName });
