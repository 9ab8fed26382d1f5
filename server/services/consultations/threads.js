// Loading, showing and changing one thread.
import pickBy from 'lodash/pickBy.js';
import { Refusal } from '../../../rules/errors/index.js';
import { cutText, matchKey } from '../../../rules/text.js';
import { inboxKey, RANKS, threadChangesFor } from '../../../rules/threadState.js';
import { PATIENT_CARD_COLUMNS, withPatientCard } from '../patients/reading.js';
import { forPatient, forStaff } from './messages.js';

const PREVIEW_LENGTH = 80;

export const WITH_PATIENT = 'JOIN patients ON patients.id = consultations.patientId';

const COLUMNS = `consultations.*, ${PATIENT_CARD_COLUMNS},
  (SELECT GROUP_CONCAT(JSON_OBJECT('userId', userId, 'fromSeq', fromSeq,
    'messageCount', messageCount, 'mentionSeq', mentionSeq))
    FROM unreads WHERE threadId = consultations.id) AS unreads`;

/** With all that a change needs, so that nothing is read again to announce it. */
export async function findThreads(scope, match, moreColumns = []) {
  const columns = [COLUMNS, ...moreColumns].join();
  const rows = await scope.consultations.findAll(match, { columns, join: WITH_PATIENT });
  for (const row of rows) row.unreads = JSON.parse(`[${row.unreads ?? ''}]`);
  return rows.map(withPatientCard);
}

export const findThread = async (...query) => (await findThreads(...query))[0] ?? null;

export async function loadThread(scope, id) {
  const thread = await findThread(scope, { id });
  if (!thread) throw new Refusal('not_found');
  return thread;
}

/** A patient has one thread for life. */
export async function threadOfPatient(scope, patientId, moreColumns) {
  const thread = await findThread(scope, { patientId }, moreColumns);
  if (thread) return thread;
  await scope.consultations.create({
    patientId,
    state: 'closed',
    lastMessageAt: scope.now(),
    inboxKey: RANKS.blank,
  });
  return findThread(scope, { patientId }, moreColumns);
}

/** What both an inbox row and the whole thread show. */
export const threadFields = thread => ({
  id: thread.id,
  patientId: thread.patientId,
  patient: thread.patient,
  state: thread.state,
  claimedBy: thread.claimedBy,
  claimedByName: thread.claimedByName,
  waitingSince: thread.waitingSince,
  isUrgent: thread.isUrgent,
  alarms: thread.alarms,
  concerns: thread.concerns,
  needsDoctor: thread.needsDoctor,
  lastMessageAt: thread.lastMessageAt,
  lastMessage: thread.lastMessage,
  lastSeq: thread.lastSeq,
});

export function presentThread(thread) {
  const unread = {};
  for (const { userId, fromSeq, messageCount } of thread.unreads) {
    unread[userId] = { fromSeq, count: messageCount };
  }
  return Object.assign(threadFields(thread), {
    studioId: thread.studioId,
    patientReadSeq: thread.patientReadSeq,
    closedSeq: thread.closedSeq,
    revision: thread.revision,
    unreadFor: Object.keys(unread).sort(),
    unread,
  });
}

/** In a write, the thread shows the concerns as that write has left them. */
export async function getConsultation(scope, id) {
  if (scope.isWriting) await scope.updateDerivedData();
  return presentThread(await loadThread(scope, id));
}

/** The patient's thread, for staff who want to write first. */
export async function startThread(scope, patientId) {
  const { linkedPatientUserId } = await scope.patients.get(patientId);
  const thread = await (linkedPatientUserId
    ? threadOfPatient(scope, patientId)
    : findThread(scope, { patientId }));
  if (!thread) throw new Refusal('thread_needs_link');
  return getConsultation(scope, thread.id);
}

/** Saves changes to a thread and shows them on every member's screen. */
export async function changeThread(scope, thread, changes) {
  const changed = { ...thread, ...changes, revision: thread.revision + 1 };
  changed.inboxKey = inboxKey(changed);
  // Setting a column to its own value would still rewrite its indexes.
  await scope.consultations.update(
    { id: thread.id },
    pickBy(changed, (value, name) => value !== thread[name]),
  );
  const consultation = presentThread(changed);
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

export const shortened = text => cutText(text, PREVIEW_LENGTH);

/** What the inbox shows of a thread's last message. */
export const previewOf = ({ seq, text, imageUrl, senderKind, senderName, sentAt }) => ({
  lastMessageAt: sentAt,
  lastMessage: {
    seq,
    text: shortened(text),
    ...(imageUrl && { hasImage: true }),
    ...(senderKind === 'staff' && { senderName }),
  },
});

export function announceMessage(scope, row, staffEvent) {
  scope.emitToStudio(staffEvent, forStaff(row));
  if (!row.internal) scope.emit({ patientIds: [row.patientId] }, 'message:new', forPatient(row));
}

/** Adds entries at the end of a thread, and gives the first as `row`. `action` is one of rules/threadState. */
export async function appendToThread(scope, thread, entries, { action, changes } = {}) {
  const sentAt = scope.now();
  const rows = await scope.messages.createMany(
    entries
      .filter(Boolean)
      .map((entry, index) => ({
        ...senderOf(scope),
        ...entry,
        threadId: thread.id,
        patientId: thread.patientId,
        seq: thread.lastSeq + 1 + index,
        internal: entry.kind === 'note' || entry.kind === 'event',
        searchText: entry.kind === 'notice' ? '' : matchKey(entry.text ?? ''),
        sentAt,
      })),
  );
  for (const row of rows) {
    announceMessage(scope, row, row.kind === 'event' ? 'consultation:event' : 'message:new');
  }
  const [row] = rows;
  const consultation = await changeThread(scope, thread, {
    lastSeq: thread.lastSeq + rows.length,
    ...(row.kind === 'message' && previewOf(row)),
    ...threadChangesFor(action, thread, sentAt),
    ...changes,
  });
  return { row, consultation };
}

export const eventEntry = event => ({ kind: 'event', extras: { event } });

export const recordEvent = async (scope, thread, event, effect) =>
  (await appendToThread(scope, thread, [eventEntry(event)], effect)).consultation;
