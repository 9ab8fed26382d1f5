// The two steps that every change to a thread is made of. Call them inside a write.
import { cutText } from '../../../rules/text.js';
import { inboxKey, threadChangesFor } from '../../../rules/threadState.js';
import { getConsultation } from './inbox.js';
import { forPatient } from './messages.js';

const PREVIEW_LENGTH = 80;

/** Saves changes to a thread and shows them on every member's screen. */
export async function changeThread(scope, thread, changes) {
  await scope.consultations.save(thread, {
    ...changes,
    inboxKey: inboxKey({ ...thread, ...changes }),
    revision: thread.revision + 1,
  });
  const consultation = await getConsultation(scope, thread.id);
  scope.emitToStudio('consultation:update', consultation);
  return consultation;
}

const senderOf = ({ user, patient }) =>
  patient
    ? { senderId: patient.id, senderKind: 'patient', senderName: patient.name }
    : {
        senderId: user.id,
        senderKind: 'staff',
        senderName: user.displayName,
        senderTitle: user.title,
      };

const previewOf = ({ text, imageUrl, senderKind, senderName, sentAt }) => ({
  lastMessageAt: sentAt,
  lastMessage: {
    text: cutText(text, PREVIEW_LENGTH),
    hasImage: Boolean(imageUrl),
    senderKind,
    senderName,
  },
});

/** Adds a message, note or event at the end of a thread. `action` is one of rules/threadState. */
export async function appendToThread(scope, thread, entry, { action, changes } = {}) {
  const message = await scope.messages.create({
    ...entry,
    ...senderOf(scope),
    threadId: thread.id,
    patientId: thread.patientId,
    seq: thread.lastSeq + 1,
    internal: entry.kind !== 'message',
    sentAt: scope.now(),
  });
  scope.emitToStudio(message.kind === 'event' ? 'consultation:event' : 'message:new', message);
  if (!message.internal) {
    scope.emit({ patientIds: [thread.patientId] }, 'message:new', forPatient(message));
  }
  const consultation = await changeThread(scope, thread, {
    lastSeq: message.seq,
    ...(!message.internal && previewOf(message)),
    ...threadChangesFor(action, thread, message.sentAt),
    ...changes,
  });
  return { message, consultation };
}

export async function recordEvent(scope, thread, event, effect) {
  return (await appendToThread(scope, thread, { kind: 'event', event }, effect)).consultation;
}
