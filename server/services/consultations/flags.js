// "Urgent" and "needs a doctor", as members set them. They order the inbox and change no state.
import { priorityOf } from '../../../rules/concerns.js';
import { raiseConcern } from '../concerns/raising.js';
import { closeConcerns } from '../concerns/resolving.js';
import { appendToThread, eventEntry, getConsultation, loadThread } from './threads.js';

const markUrgent = (scope, { id: threadId, patientId }) =>
  raiseConcern(
    scope,
    {
      patientId,
      level: 'urgent',
      source: 'message',
      detail: { threadId, flaggedByName: scope.user.displayName },
    },
    { topics: 'consultations', ids: { consultationId: threadId } },
  );

/** Clearing "urgent" resolves what the thread raised, and leaves readings and answers to be looked at. */
export async function setThreadFlags(scope, threadId, { isUrgent, needsDoctor }) {
  const thread = await loadThread(scope, threadId);
  const own = { patientId: thread.patientId, source: 'message', priority: priorityOf('urgent') };
  const wasUrgent = thread.isUrgent && (await scope.concerns.count({ ...own, isOpen: true })) > 0;
  const before = { isUrgent: wasUrgent, needsDoctor: thread.needsDoctor };
  const entries = Object.entries({ isUrgent, needsDoctor })
    .filter(([flag, isOn]) => isOn !== undefined && before[flag] !== isOn)
    .map(([flag, isOn]) => eventEntry({ type: `${flag}${isOn ? 'Set' : 'Cleared'}` }));
  if (entries.length > 0) {
    await appendToThread(scope, thread, entries, {
      changes: { needsDoctor: needsDoctor ?? thread.needsDoctor },
    });
  }
  if (isUrgent && !wasUrgent) await markUrgent(scope, thread);
  if (isUrgent === false) await closeConcerns(scope, own, 'resolved');
  return getConsultation(scope, threadId);
}
