import {
  claimSchema,
  closeSchema,
  inboxQuery,
  messageQuery,
  noteSchema,
  patientMessageSchema,
  readSchema,
  replySchema,
} from '../../rules/schemas/consultations.js';
import { pageQuery } from '../../rules/schemas/fields.js';
import { claimThread } from '../services/consultations/claims.js';
import {
  countConsultations,
  getConsultation,
  listConsultations,
} from '../services/consultations/inbox.js';
import {
  getMessage,
  getOwnMessage,
  listMessages,
  listOwnMessages,
} from '../services/consultations/messages.js';
import { markRead } from '../services/consultations/unread.js';
import { addNote, closeThread, reply, writeAsPatient } from '../services/consultations/writing.js';
import { get, post } from './core/route.js';

export default [
  get('/consultations', {
    summary: 'The inbox: open threads by longest wait, then the newest',
    query: inboxQuery,
    handle: (scope, { query }) => listConsultations(scope, query),
  }),
  get('/consultations/counts', {
    summary: 'Threads per state, and unread for the caller',
    handle: countConsultations,
  }),
  get('/consultations/:id', {
    summary: 'One thread',
    handle: (scope, { id }) => getConsultation(scope, id),
  }),
  get('/consultations/:id/messages', {
    summary: 'Messages and notes, newest first; events=true adds claims and closings',
    query: messageQuery,
    handle: (scope, { id, query }) => listMessages(scope, id, query),
  }),
  post('/consultations/:id/replies', {
    summary: 'Reply to the patient',
    body: replySchema,
    creates: getMessage,
    handle: (scope, { id, body }) => reply(scope, id, body),
  }),
  post('/consultations/:id/notes', {
    summary: 'Add a note that only staff see',
    body: noteSchema,
    creates: getMessage,
    handle: (scope, { id, body }) => addNote(scope, id, body),
  }),
  post('/consultations/:id/claim', {
    summary: 'Claim a thread; takeOverFrom names the colleague who holds it',
    body: claimSchema,
    handle: (scope, { id, body }) => claimThread(scope, id, body),
  }),
  post('/consultations/:id/close', {
    summary: 'Close a thread and release its claim',
    body: closeSchema,
    handle: (scope, { id, body }) => closeThread(scope, id, body),
  }),
  post('/consultations/:id/read', {
    summary: 'Mark a thread read by the caller, up to a message’s seq',
    body: readSchema,
    handle: (scope, { id, body }) => markRead(scope, id, body),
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
];
