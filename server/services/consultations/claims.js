// A claim tells colleagues who is dealing with a thread. It stops nobody from replying.
import { priorityOf } from '../../../rules/concerns.js';
import { Refusal } from '../../../rules/errors/index.js';
import { UNCLAIMED } from '../../../rules/threadState.js';
import { releaseConcerns, takeConcerns } from '../concerns/taking.js';
import { getPresentMember } from '../duty/team.js';
import { alertMembers } from '../notifications.js';
import {
  appendToThread,
  eventEntry,
  findThreads,
  loadThread,
  presentThread,
  recordEvent,
} from './threads.js';
import { addUnread } from './unread.js';
import { mentionColleagues } from './writing.js';

const heldBy = ({ id, displayName }) => ({ claimedBy: id, claimedByName: displayName });

/** Taking a colleague's claim needs their id, which shows that the caller saw the warning. */
function refuseIfColleagues(scope, { claimedBy, claimedByName }, takeOverFrom) {
  if (claimedBy && ![scope.user.id, takeOverFrom].includes(claimedBy)) {
    throw new Refusal('already_claimed', { claimedBy, claimedByName });
  }
}

const urgentConcernsOf = ({ patientId }) => ({ patientId, priority: priorityOf('urgent') });

/** It takes the patient's urgent concerns too, which stand at the top of the thread. */
export async function claimThread(scope, threadId, { takeOverFrom }) {
  const thread = await loadThread(scope, threadId);
  refuseIfColleagues(scope, thread, takeOverFrom);
  await takeConcerns(scope, urgentConcernsOf(thread));
  if (thread.claimedBy === scope.user.id) return presentThread(thread);
  const event = thread.claimedBy
    ? { type: 'tookOver', name: thread.claimedByName }
    : { type: 'claimed' };
  return recordEvent(scope, thread, event, { changes: heldBy(scope.user) });
}

async function release(scope, thread) {
  await releaseConcerns(scope, { ...urgentConcernsOf(thread), takenBy: thread.claimedBy });
  const event = { type: 'released', name: thread.claimedByName };
  return recordEvent(scope, thread, event, { changes: UNCLAIMED });
}

export async function releaseThread(scope, threadId) {
  const thread = await loadThread(scope, threadId);
  refuseIfColleagues(scope, thread);
  return thread.claimedBy ? release(scope, thread) : presentThread(thread);
}

async function passClaim(scope, thread, colleague, { unreads, note }) {
  const entries = [eventEntry({ type: 'handedOver', name: colleague.displayName }), note];
  const changes = { ...heldBy(colleague), unreads };
  return (await appendToThread(scope, thread, entries, { changes })).consultation;
}

export async function handOver(scope, threadId, { toUserId, note: text, takeOverFrom }) {
  const thread = await loadThread(scope, threadId);
  const colleague = await getPresentMember(scope, toUserId, 'toUserId');
  refuseIfColleagues(scope, thread, takeOverFrom);
  // The colleague has not seen them yet, so they escalate until someone takes them.
  await releaseConcerns(scope, urgentConcernsOf(thread));
  const { note, unreads } = await mentionColleagues(scope, thread, text, [toUserId]);
  return passClaim(scope, thread, colleague, { unreads, note: text && note });
}

/** For a member who goes away. The colleague gets one alert, and finds each thread unread. */
export async function handOverOwnClaims(scope, colleague) {
  const threads = await findThreads(scope, { claimedBy: scope.user.id });
  for (const thread of threads) {
    const unreads = await addUnread(scope, thread, [colleague.id], { isMention: true });
    await passClaim(scope, thread, colleague, { unreads });
  }
  if (threads.length > 0) {
    alertMembers(scope, 'consultations', { consultationId: threads[0].id }, [colleague.id]);
  }
}

/** For a member who is being removed. */
export async function releaseClaimsOf(scope, userId) {
  for (const { id } of await scope.consultations.findAll({ claimedBy: userId })) {
    await release(scope, await loadThread(scope, id));
  }
}
