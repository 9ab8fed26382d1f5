// Takes a reply back. The patient may already have acted on it, so a doctor has to look at the thread.
import { Refusal } from '../../../rules/errors/index.js';
import { stateAfter } from '../../../rules/threadState.js';
import { reopenResolvedBy } from '../concerns/resolving.js';
import { markFiledCopies } from './filing.js';
import { forStaff } from './messages.js';
import { announceMessage, loadThread, recordEvent } from './threads.js';

/** What the thread's state would be had the withdrawn replies never been sent. A close stands. */
async function stateWithoutWithdrawn(scope, thread) {
  if (thread.state === 'closed') return {};
  const standing = await scope.messages.findAll(
    { threadId: thread.id, kind: 'message', withdrawnAt: null },
    {
      columns: 'senderKind, sentAt',
      where: ['seq > :closedSeq'],
      params: thread,
      orderBy: ['seq'],
    },
  );
  return stateAfter(standing);
}

export async function withdrawReply(scope, messageId) {
  const message = await scope.messages.get(messageId);
  if (message.kind !== 'message' || message.senderId !== scope.user.id) {
    throw new Refusal('not_own_reply');
  }
  if (message.withdrawnAt) return forStaff(message);
  const withdrawn = await scope.messages.save(message, { withdrawnAt: scope.now() });
  announceMessage(scope, withdrawn, 'message:update');

  const { threadId, seq } = message;
  const thread = await loadThread(scope, threadId);
  const changes = {
    ...(await stateWithoutWithdrawn(scope, thread)),
    needsDoctor: true,
    ...(thread.lastMessage.seq === seq && {
      lastMessage: { ...thread.lastMessage, isWithdrawn: true },
    }),
  };
  // The wait that it ended goes on, and the next reply will be timed instead.
  if (changes.waitingSince && changes.waitingSince <= message.sentAt) {
    await scope.replyTimes.destroy({ threadId, seq });
  }
  await recordEvent(scope, thread, { type: 'withdrawn' }, { changes });
  await markFiledCopies(scope, withdrawn);
  await reopenResolvedBy(scope, message);
  return forStaff(withdrawn);
}
