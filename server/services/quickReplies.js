// Replies that the whole studio shares.
import { Refusal } from '../../rules/errors/index.js';
import { MAX_QUICK_REPLIES } from '../../rules/schemas/quickReplies.js';

export const getQuickReply = (scope, id) => scope.quickReplies.get(id);

export const listQuickReplies = (scope, page) =>
  scope.quickReplies.page({ orderBy: ['createdAt', 'id'] }, page);

export async function createQuickReply(scope, input) {
  if ((await scope.quickReplies.count({})) >= MAX_QUICK_REPLIES) {
    throw new Refusal('too_many_quick_replies', { max: MAX_QUICK_REPLIES });
  }
  scope.changed(['quickReplies']);
  return scope.quickReplies.create(input);
}

export async function updateQuickReply(scope, id, changes) {
  scope.changed(['quickReplies']);
  return scope.quickReplies.save(await getQuickReply(scope, id), changes);
}

export async function deleteQuickReply(scope, id) {
  await scope.quickReplies.requireAll([id]);
  scope.changed(['quickReplies']);
  await scope.quickReplies.destroy({ id });
}
