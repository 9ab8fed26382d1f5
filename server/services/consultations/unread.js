// Unread messages, per member.
import { getConsultation } from './inbox.js';
import { changeThread } from './threads.js';

/** Call before appending the message that is to be unread. */
export const markUnreadForAll = (scope, thread) =>
  scope.execute(
    `INSERT INTO unreads (threadId, userId, studioId, fromSeq, countBefore)
     SELECT :threadId, id, studioId, :fromSeq, :countBefore FROM users
     WHERE studioId = :studioId AND id NOT IN (SELECT userId FROM unreads WHERE threadId = :threadId)`,
    { threadId: thread.id, fromSeq: thread.lastSeq + 1, countBefore: thread.patientMessageCount },
  );

/** A message that arrived after `seq` has not been seen, and keeps the thread unread. */
export const markRead = (scope, threadId, { seq }) =>
  scope.write(async () => {
    const thread = await getConsultation(scope, threadId);
    if (seq < thread.lastPatientSeq || !thread.unreadFor.includes(scope.user.id)) return thread;
    await scope.unreads.destroy({ threadId, userId: scope.user.id });
    return changeThread(scope, thread, {});
  });
