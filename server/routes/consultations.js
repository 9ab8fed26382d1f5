import {
  claimSchema,
  closeSchema,
  filingSchema,
  handoverSchema,
  threadFlagsSchema,
  messageQuery,
  noteSchema,
  patientMessageSchema,
  presenceSchema,
  readSchema,
  replySchema,
} from '../../rules/schemas/consultations.js';
import { pageQuery } from '../../rules/schemas/fields.js';
import { claimThread, handOver, releaseThread } from '../services/consultations/claims.js';
import { getThreadContext } from '../services/consultations/context.js';
import { closeThread, listEpisodes } from '../services/consultations/episodes.js';
import { fileToRecord } from '../services/consultations/filing.js';
import { writeAsPatient } from '../services/consultations/fromPatient.js';
import { setThreadFlags } from '../services/consultations/flags.js';
import {
  getMessage,
  getOwnMessage,
  listMessages,
  listOwnMessages,
} from '../services/consultations/messages.js';
import { announcePresence } from '../services/consultations/presence.js';
import { getConsultation, startThread } from '../services/consultations/threads.js';
import { markRead, markReadByPatient } from '../services/consultations/unread.js';
import { withdrawReply } from '../services/consultations/withdrawal.js';
import { addNote, reply } from '../services/consultations/writing.js';
import { getRecord } from '../services/records.js';
import { changes, opens, ownersOf, PATIENT_IN_PATH, PATIENT_IN_RESULT } from './core/audit.js';
import { get, patch, post } from './core/route.js';
import { READ_ONLY } from './core/transactions.js';

export default [
  get('/consultations/:id', {
    summary: 'One thread',
    audit: opens(ownersOf('consultations')),
    handle: (scope, { id }) => getConsultation(scope, id),
  }),
  patch('/consultations/:id', {
    summary: 'Set or clear "urgent" and "needs a doctor"',
    body: threadFlagsSchema,
    audit: changes('consultation', PATIENT_IN_RESULT),
    handle: (scope, { id, body }) => setThreadFlags(scope, id, body),
  }),
  get('/consultations/:id/messages', {
    summary: 'Messages and notes, newest first; events=true adds claims, marks and closings',
    query: messageQuery,
    audit: opens(ownersOf('consultations')),
    handle: (scope, { id, query }) => listMessages(scope, id, query),
  }),
  post('/consultations/:id/replies', {
    summary: 'Reply to the patient; `resolves` names concerns that the reply settles',
    body: replySchema,
    creates: getMessage,
    audit: changes('consultation', PATIENT_IN_RESULT),
    handle: (scope, { id, body }) => reply(scope, id, body),
  }),
  post('/consultations/:id/notes', {
    summary: 'Add a note that only staff see; "@name" alerts a colleague',
    body: noteSchema,
    creates: getMessage,
    audit: changes('consultation', PATIENT_IN_RESULT),
    handle: (scope, { id, body }) => addNote(scope, id, body),
  }),
  post('/messages/:id/withdraw', {
    summary: 'Withdraw one’s own reply, undo what it did, and mark its thread "needs a doctor"',
    audit: changes('consultation', PATIENT_IN_RESULT),
    handle: (scope, { id }) => withdrawReply(scope, id),
  }),
  post('/consultations/:id/claim', {
    summary: 'Claim a thread; takeOverFrom names the colleague who holds it',
    body: claimSchema,
    audit: changes('consultation', PATIENT_IN_RESULT),
    handle: (scope, { id, body }) => claimThread(scope, id, body),
  }),
  post('/consultations/:id/release', {
    summary: 'Give up one’s own claim',
    audit: changes('consultation', PATIENT_IN_RESULT),
    handle: (scope, { id }) => releaseThread(scope, id),
  }),
  post('/consultations/:id/handover', {
    summary: 'Give the claim to a colleague, with a note',
    body: handoverSchema,
    creates: getConsultation,
    audit: changes('consultation', PATIENT_IN_RESULT),
    handle: (scope, { id, body }) => handOver(scope, id, body),
  }),
  post('/consultations/:id/close', {
    summary: 'Close a thread and release its claim; `record` files a summary and messages',
    body: closeSchema,
    audit: changes('consultation', PATIENT_IN_RESULT),
    handle: (scope, { id, body }) => closeThread(scope, id, body),
  }),
  post('/consultations/:id/records', {
    summary: 'File messages as a condition record that links back',
    body: filingSchema,
    creates: getRecord,
    audit: changes('records', PATIENT_IN_RESULT),
    handle: (scope, { id, body }) => fileToRecord(scope, id, body),
  }),
  post('/consultations/:id/read', {
    summary: 'Mark a thread read by the caller, up to a message’s seq',
    body: readSchema,
    audit: opens(ownersOf('consultations')),
    handle: (scope, { id, body }) => markRead(scope, id, body),
  }),
  post('/consultations/:id/presence', {
    summary: 'Tell colleagues that the caller is viewing or typing',
    body: presenceSchema,
    transaction: READ_ONLY,
    audit: opens(ownersOf('consultations')),
    handle: (scope, { id, body }) => announcePresence(scope, id, body),
  }),
  post('/patients/:id/consultation', {
    summary: 'The patient’s thread, started if they are linked and have none',
    audit: changes('consultation', PATIENT_IN_RESULT),
    handle: (scope, { id }) => startThread(scope, id),
  }),
  get('/patients/:id/consultation-context', {
    summary: 'Diagnoses, tags, score, latest medications and latest readings',
    audit: opens(PATIENT_IN_PATH),
    handle: (scope, { id }) => getThreadContext(scope, id),
  }),
  get('/patients/:id/episodes', {
    summary: 'The closed episodes of a patient’s thread, newest first',
    query: pageQuery,
    audit: opens(PATIENT_IN_PATH),
    handle: (scope, { id, query }) => listEpisodes(scope, id, query),
  }),
  get('/companion/messages', {
    summary: 'The patient’s own thread, newest first',
    access: 'patient',
    query: pageQuery,
    handle: (scope, { query }) => listOwnMessages(scope, query),
  }),
  post('/companion/messages', {
    summary: 'Write to the studio',
    access: 'patient',
    body: patientMessageSchema,
    creates: getOwnMessage,
    handle: (scope, { body }) => writeAsPatient(scope, body),
  }),
  post('/companion/messages/read', {
    summary: 'Report that the patient has read up to a message’s seq',
    access: 'patient',
    body: readSchema,
    handle: (scope, { body }) => markReadByPatient(scope, body),
  }),
];
