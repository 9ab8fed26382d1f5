// What staff write in a thread.
import { Refusal } from '../../../rules/errors/index.js';
import { mentionedIn } from '../../../rules/mentions.js';
import { resolveInThread } from '../concerns/resolving.js';
import { attachImage } from '../images/access.js';
import { alertMembers } from '../notifications.js';
import { forStaff } from './messages.js';
import { recordReplyTime } from './replyTimes.js';
import { appendToThread, loadThread } from './threads.js';
import { addUnread, readUpTo } from './unread.js';

async function seqOf(scope, thread, id) {
  const message = await scope.messages.findOne({ id, threadId: thread.id }, { columns: 'seq' });
  if (!message) throw new Refusal('not_found', { field: 'lastSeenMessageId' });
  return message.seq;
}

/** Holds a reply or a close when someone else has written since the message the caller last saw. */
export async function refuseIfOvertaken(scope, thread, { lastSeenMessageId, lastSeenSeq }) {
  const seq = lastSeenMessageId ? await seqOf(scope, thread, lastSeenMessageId) : lastSeenSeq;
  if (seq == null || seq >= thread.lastSeq) return;
  const unseen = await scope.messages.findOne(
    { threadId: thread.id, kind: ['message', 'note'] },
    { where: ['seq > :seq', 'senderId <> :userId'], params: { seq, userId: scope.user.id } },
  );
  if (unseen) throw new Refusal('thread_changed');
}

/**
 * What came after `lastSeenSeq` stays unread. To send anyway without having read everything, a
 * caller also names the newest message as `lastSeenMessageId`.
 */
export async function reply(scope, threadId, { id, text, imageUrl, resolves, ...seen }) {
  const thread = await loadThread(scope, threadId);
  await refuseIfOvertaken(scope, thread, seen);
  await attachImage(scope, imageUrl, thread.patientId);
  const { row } = await appendToThread(scope, thread, [{ id, text, imageUrl, kind: 'message' }], {
    action: 'reply',
    changes: { unreads: await readUpTo(scope, thread, seen.lastSeenSeq) },
  });
  await resolveInThread(scope, thread, resolves, row.id);
  if (thread.waitingSince) await recordReplyTime(scope, thread.waitingSince, row);
  return forStaff(row);
}

/** Alerts the colleagues whom a note names, and those in `alsoIds`. Call it before appending. */
export async function mentionColleagues(scope, thread, text, alsoIds = []) {
  const members = await scope.members.findAll({}, { columns: 'id, displayName' });
  const named = mentionedIn(text, members).map(({ id }) => id);
  const mentionIds = [...new Set([...named, ...alsoIds])].filter(id => id !== scope.user.id);
  if (mentionIds.length > 0) {
    alertMembers(scope, 'consultations', { consultationId: thread.id }, mentionIds);
  }
  return {
    note: { kind: 'note', text, extras: { mentionIds } },
    unreads: await addUnread(scope, thread, mentionIds, { isMention: true }),
  };
}

export async function addNote(scope, threadId, { id, text }) {
  const thread = await loadThread(scope, threadId);
  const { note, unreads } = await mentionColleagues(scope, thread, text);
  const { row } = await appendToThread(scope, thread, [{ ...note, id }], { changes: { unreads } });
  return forStaff(row);
}
