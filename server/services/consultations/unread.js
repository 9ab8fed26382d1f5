// What each member, and the patient, has read. The helpers return the thread's new `unreads`.
import { changeThread, findThread, loadThread, presentThread } from './threads.js';

const unreadOf = (thread, userId) => thread.unreads.find(unread => unread.userId === userId);

/** Call before appending the message that is to be unread. */
export async function markUnread(scope, thread, userIds) {
  const added = await scope.unreads.createMany(
    userIds
      .filter(userId => !unreadOf(thread, userId))
      .map(userId => ({
        threadId: thread.id,
        userId,
        fromSeq: thread.lastSeq + 1,
        countBefore: thread.patientMessageCount,
      })),
  );
  return [...thread.unreads, ...added];
}

/** A mention counts as one unread message, for those it names alone. */
export async function markMentioned(scope, thread, userIds) {
  if (userIds.length === 0) return thread.unreads;
  await markUnread(scope, thread, userIds);
  await scope.unreads.update(
    { threadId: thread.id, userId: userIds },
    { mentionSeq: thread.lastSeq + 1 },
    { add: { countBefore: -1 } },
  );
  return (await loadThread(scope, thread.id)).unreads;
}

export async function clearOwnUnread(scope, thread) {
  const own = unreadOf(thread, scope.user.id);
  if (own) await scope.unreads.destroy({ threadId: thread.id, userId: own.userId });
  return thread.unreads.filter(unread => unread !== own);
}

/** A message that arrived after `seq` has not been seen, and keeps the thread unread. */
export const markRead = (scope, threadId, { seq }) =>
  scope.write(async () => {
    const thread = await loadThread(scope, threadId);
    const own = unreadOf(thread, scope.user.id);
    if (!own || seq < Math.max(thread.lastPatientSeq, own.mentionSeq)) return presentThread(thread);
    return changeThread(scope, thread, { unreads: await clearOwnUnread(scope, thread) });
  });

export const markReadByPatient = (scope, { seq }) =>
  scope.write(async () => {
    const thread = await findThread(scope, {});
    const patientReadSeq = thread && Math.min(seq, thread.lastSeq);
    if (thread && patientReadSeq > thread.patientReadSeq) {
      await changeThread(scope, thread, { patientReadSeq });
    }
  });
