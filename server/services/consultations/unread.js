// What each member, and the patient, has read. The helpers return the thread's new `unreadMarks`,
// and keep the `unreads` table, by which a member's unread threads are found, in step with them.
import { changeThread, findThread, loadThread, presentThread } from './threads.js';
import { markOf, marksOf, packMarks } from './unreadMarks.js';

/** Call before appending what is to be unread. A mention counts as one message, for those it names. */
export async function markUnread(scope, thread, userIds, { isMention } = {}) {
  const { id: threadId, lastSeq, patientMessageCount: countBefore } = thread;
  const known = marksOf(thread);
  const added = userIds
    .filter(id => !known.some(({ userId }) => userId === id))
    .map(userId => ({ userId, fromSeq: lastSeq + 1, countBefore, mentionSeq: 0 }));
  await scope.unreads.createMany(added.map(({ userId }) => ({ threadId, userId })));
  const withMention = mark =>
    isMention && userIds.includes(mark.userId)
      ? { ...mark, countBefore: mark.countBefore - 1, mentionSeq: lastSeq + 1 }
      : mark;
  return packMarks([...known, ...added].map(withMention));
}

const marksWithout = (thread, userId) =>
  packMarks(marksOf(thread).filter(mark => mark.userId !== userId));

export async function clearOwnUnread(scope, thread) {
  const userId = scope.user.id;
  if (!markOf(thread, userId)) return thread.unreadMarks;
  await scope.unreads.destroy({ threadId: thread.id, userId });
  return marksWithout(thread, userId);
}

/** For a member who is being removed. */
export async function forgetUnreadOf(scope, userId) {
  const threads = await scope.consultations.select({
    columns: 'id, unreadMarks',
    where: ['id IN (SELECT threadId FROM unreads WHERE userId = :userId)'],
    params: { userId },
  });
  for (const thread of threads) {
    await scope.consultations.save(thread, { unreadMarks: marksWithout(thread, userId) });
  }
  await scope.unreads.destroy({ userId });
}

/** A message that arrived after `seq` has not been seen, and keeps the thread unread. */
export const markRead = (scope, threadId, { seq }) =>
  scope.write(async () => {
    const thread = await loadThread(scope, threadId);
    const own = markOf(thread, scope.user.id);
    if (!own || seq < Math.max(thread.lastPatientSeq, own.mentionSeq)) return presentThread(thread);
    return changeThread(scope, thread, { unreadMarks: await clearOwnUnread(scope, thread) });
  });

export const markReadByPatient = (scope, { seq }) =>
  scope.write(async () => {
    const thread = await findThread(scope, {});
    const patientReadSeq = thread && Math.min(seq, thread.lastSeq);
    if (thread && patientReadSeq > thread.patientReadSeq) {
      await changeThread(scope, thread, { patientReadSeq });
    }
  });
