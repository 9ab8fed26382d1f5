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

/** What came after `seq` has not been seen, and stays unread. Without a `seq`, nothing does. */
export async function readUpTo(scope, { id: threadId, lastSeq, unreads }, seq) {
  const userId = scope.user.id;
  const [[own], others] = partition(unreads, { userId });
  seq ??= lastSeq;
  if (!own || seq < own.fromSeq) return unreads;
  const mentionSeq = own.mentionSeq > seq ? own.mentionSeq : 0;
  const rest =
    seq < lastSeq &&
    (await scope.messages.findOne(
      { threadId },
      {
        columns: 'MIN(seq) AS fromSeq, COUNT(*) AS messageCount',
        where: [
          'seq > :seq',
          `senderKind = 'patient' OR seq = :mentionSeq
            OR (kind = 'note' AND seq < :mentionSeq AND INSTR(extras, :userId) > 0)`,
        ],
        params: { seq, mentionSeq, userId },
      },
    ));
  if (!rest?.messageCount) {
    await scope.unreads.destroy({ threadId, userId });
    return others;
  }
  const changes = { fromSeq: rest.fromSeq, messageCount: rest.messageCount, mentionSeq };
  await scope.unreads.update({ threadId, userId }, changes);
  return [...others, { ...own, ...changes }];
}

export async function markRead(scope, threadId, { seq }) {
  const thread = await loadThread(scope, threadId);
  const unreads = await readUpTo(scope, thread, seq);
  return unreads === thread.unreads
    ? presentThread(thread)
    : changeThread(scope, thread, { unreads });
}

export async function markReadByPatient(scope, { seq }) {
  const thread = await findThread(scope, {});
  const patientReadSeq = thread && Math.min(seq, thread.lastSeq);
  if (thread && patientReadSeq > thread.patientReadSeq) {
    await changeThread(scope, thread, { patientReadSeq });
  }
}
