// Replies that the whole studio shares.
import { Refusal } from '../../rules/errors/index.js';
import { MAX_QUICK_REPLIES } from '../../rules/schemas/quickReplies.js';

export const getQuickReply = (scope, id) => scope.quickReplies.get(id);

export const listQuickReplies = (scope, page) =>
  scope.quickReplies.page({ orderBy: ['createdAt', 'id'] }, page);

const changing = (scope, work) =>
  scope.write(() => {
    scope.changed(['quickReplies']);
    return work();
  });

export const createQuickReply = (scope, input) =>
  changing(scope, async () => {
    if ((await scope.quickReplies.count({})) >= MAX_QUICK_REPLIES) {
      throw new Refusal('too_many_quick_replies', { max: MAX_QUICK_REPLIES });
    }
    return scope.quickReplies.create(input);
  });

export const updateQuickReply = (scope, id, changes) =>
  changing(scope, async () => scope.quickReplies.save(await getQuickReply(scope, id), changes));

export const deleteQuickReply = (scope, id) =>
  changing(scope, async () => {
    await scope.quickReplies.requireAll([id]);
    await scope.quickReplies.destroy({ id });
  });
