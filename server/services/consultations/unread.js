// What each member, and the patient, has read. The helpers give the thread's new `unreads`.
import map from 'lodash/map.js';
import partition from 'lodash/partition.js';
import { changeThread, findThread, loadThread, presentThread } from './threads.js';

/** Call before appending what is to be unread. A mention counts as one message, for those it names. */
export async function addUnread(scope, thread, userIds, { isMention } = {}) {
  const { id: threadId, unreads } = thread;
  const seq = thread.lastSeq + 1;
  const mention = isMention ? { mentionSeq: seq } : {};
  const [raised, others] = partition(unreads, ({ userId }) => userIds.includes(userId));
  const raisedIds = map(raised, 'userId');
  if (raised.length > 0) {
    const set = { messageCount: 'messageCount + 1' };
    await scope.unreads.update({ threadId, userId: raisedIds }, mention, { set });
  }
  const added = await scope.unreads.createMany(
    userIds
      .filter(userId => !raisedIds.includes(userId))
      .map(userId => ({ threadId, userId, fromSeq: seq, messageCount: 1, ...mention })),
  );
  const raise = unread => ({ ...unread, ...mention, messageCount: unread.messageCount + 1 });
  return [...others, ...raised.map(raise), ...added];
}

const splitOwn = (scope, { unreads }) => {
  const [[own], others] = partition(unreads, { userId: scope.user.id });
  return { own, others };
};

export async function clearOwnUnread(scope, thread) {
  const { own, others } = splitOwn(scope, thread);
  if (own) await scope.unreads.destroy({ threadId: thread.id, userId: own.userId });
  return others;
}

/** What came after `seq` has not been seen, and stays unread. */
export async function markRead(scope, threadId, { seq }) {
  const thread = await loadThread(scope, threadId);
  const { own, others } = splitOwn(scope, thread);
  if (!own || seq < own.fromSeq) return presentThread(thread);
  const mentionSeq = own.mentionSeq > seq ? own.mentionSeq : 0;
  const { fromSeq, messageCount } = await scope.messages.findOne(
    { threadId },
    {
      columns: 'MIN(seq) AS fromSeq, COUNT(*) AS messageCount',
      where: ['seq > :seq', "senderKind = 'patient' OR seq = :mentionSeq"],
      params: { seq, mentionSeq },
    },
  );
  if (messageCount === 0) {
    return changeThread(scope, thread, { unreads: await clearOwnUnread(scope, thread) });
  }
  const rest = { fromSeq, messageCount, mentionSeq };
  await scope.unreads.update({ threadId, userId: own.userId }, rest);
  return changeThread(scope, thread, { unreads: [...others, { ...own, ...rest }] });
}

export async function markReadByPatient(scope, { seq }) {
  const thread = await findThread(scope, {});
  const patientReadSeq = thread && Math.min(seq, thread.lastSeq);
  if (thread && patientReadSeq > thread.patientReadSeq) {
    await changeThread(scope, thread, { patientReadSeq });
  }
}
