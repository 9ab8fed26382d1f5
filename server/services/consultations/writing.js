// What patients and staff write in a thread.
import { Refusal } from '../../../rules/errors/index.js';
import { attachImage } from '../images/access.js';
import { alertMembers } from '../notifications.js';
import { getConsultation } from './inbox.js';
import { forPatient } from './messages.js';
import { appendToThread, recordEvent } from './threads.js';
import { markUnreadForAll } from './unread.js';

/** A patient has one thread for life. */
const threadOf = async (scope, patientId) =>
  (await scope.consultations.findOne({ patientId })) ??
  scope.consultations.create({
    patientId,
    state: 'closed',
    lastMessageAt: scope.now(),
    inboxKey: '',
  });

export const writeAsPatient = (scope, input) =>
  scope.write(async () => {
    const { broadcastId, imageUrl } = input;
    if (broadcastId && !(await scope.receipts.findOne({ broadcastId }))) {
      throw new Refusal('not_found', { field: 'broadcastId' });
    }
    await attachImage(scope, imageUrl, scope.patient.id);
    const thread = await threadOf(scope, scope.patient.id);
    await markUnreadForAll(scope, thread);
    const { message } = await appendToThread(
      scope,
      thread,
      { ...input, kind: 'message' },
      {
        action: 'patientMessage',
        changes: {
          lastPatientSeq: thread.lastSeq + 1,
          patientMessageCount: thread.patientMessageCount + 1,
        },
      },
    );
    alertMembers(scope, 'consultations', { consultationId: thread.id });
    return forPatient(message);
  });

/** Holds a reply or a close when someone else has written since the message the caller last saw. */
async function refuseIfOvertaken(scope, thread, lastSeenMessageId) {
  if (!lastSeenMessageId) return;
  const seen = await scope.messages.findOne({ id: lastSeenMessageId, threadId: thread.id });
  if (!seen) throw new Refusal('not_found', { field: 'lastSeenMessageId' });
  const unseen = await scope.messages.findOne(
    { threadId: thread.id, kind: ['message', 'note'] },
    {
      where: ['seq > :seq', 'senderId <> :userId'],
      params: { seq: seen.seq, userId: scope.user.id },
    },
  );
  if (unseen) throw new Refusal('thread_changed');
}

export const reply = (scope, threadId, { lastSeenMessageId, ...input }) =>
  scope.write(async () => {
    const thread = await scope.consultations.get(threadId);
    await refuseIfOvertaken(scope, thread, lastSeenMessageId);
    await attachImage(scope, input.imageUrl, thread.patientId);
    await scope.unreads.destroy({ threadId, userId: scope.user.id });
    return (await appendToThread(scope, thread, { ...input, kind: 'message' }, { action: 'reply' }))
      .message;
  });

export const addNote = (scope, threadId, input) =>
  scope.write(async () => {
    const thread = await scope.consultations.get(threadId);
    return (await appendToThread(scope, thread, { ...input, kind: 'note' })).message;
  });

export const closeThread = (scope, threadId, { lastSeenMessageId }) =>
  scope.write(async () => {
    const thread = await getConsultation(scope, threadId);
    if (thread.state === 'closed' && !thread.claimedBy) return thread;
    await refuseIfOvertaken(scope, thread, lastSeenMessageId);
    return recordEvent(
      scope,
      thread,
      { type: 'closed' },
      { action: 'close', changes: { claimedByName: null } },
    );
  });
