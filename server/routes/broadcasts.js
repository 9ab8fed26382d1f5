import {
  broadcastEditSchema,
  broadcastPreviewSchema,
  broadcastSchema,
  historyQuery,
  receiptSchema,
  recipientQuery,
} from '../../rules/schemas/broadcasts.js';
import { pageQuery } from '../../rules/schemas/fields.js';
import { getBroadcast, listBroadcasts } from '../services/broadcasts/history.js';
import { listNoticesOf, listOwnNotices } from '../services/broadcasts/notices.js';
import { recordReceipt } from '../services/broadcasts/receiptQueue.js';
import {
  listRecipients,
  recordCall,
  remindUnread,
  takeBackCall,
} from '../services/broadcasts/recipients.js';
import { previewBroadcast, reviewBroadcast } from '../services/broadcasts/review.js';
import { cancelScheduled, editScheduled } from '../services/broadcasts/scheduling.js';
import { sendBroadcast } from '../services/broadcasts/sending.js';
import { withdrawBroadcast } from '../services/broadcasts/withdrawal.js';
import { changes, NO_ENTRY, opens, PATIENT_IN_PATH, PATIENT_IN_RESULT } from './core/audit.js';
import { get, patch, post, remove } from './core/route.js';
import { OWN_WRITES, READ_ONLY } from './core/transactions.js';

export default [
  post('/broadcasts/preview', {
    summary: 'Count who would get a broadcast and who would not',
    body: broadcastPreviewSchema,
    transaction: READ_ONLY,
    audit: NO_ENTRY,
    handle: (scope, { body }) => previewBroadcast(scope, body),
  }),
  post('/broadcasts/review', {
    summary: 'Check a broadcast without sending it; a send under the same id reports any change',
    body: broadcastSchema,
    transaction: OWN_WRITES,
    audit: NO_ENTRY,
    handle: (scope, { body }) => reviewBroadcast(scope, body),
  }),
  post('/broadcasts', {
    summary: 'Send, schedule or correct a notice; at most 10 per user and studio day',
    body: broadcastSchema,
    creates: getBroadcast,
    audit: NO_ENTRY,
    handle: (scope, { body }) => sendBroadcast(scope, body),
  }),
  get('/broadcasts', {
    summary: 'Broadcasts with their counts, newest first; q searches texts and senders',
    query: historyQuery,
    audit: NO_ENTRY,
    handle: (scope, { query }) => listBroadcasts(scope, query),
  }),
  get('/broadcasts/:id', {
    summary: 'One broadcast',
    audit: NO_ENTRY,
    handle: (scope, { id }) => getBroadcast(scope, id),
  }),
  patch('/broadcasts/:id', {
    summary: 'Edit a scheduled broadcast; a null sendAt sends it now',
    body: broadcastEditSchema,
    edits: getBroadcast,
    audit: NO_ENTRY,
    handle: (scope, { id, body }) => editScheduled(scope, id, body),
  }),
  post('/broadcasts/:id/cancel', {
    summary: 'Cancel a scheduled broadcast',
    audit: NO_ENTRY,
    handle: (scope, { id }) => cancelScheduled(scope, id),
  }),
  post('/broadcasts/:id/withdraw', {
    summary: 'Withdraw a sent notice',
    audit: NO_ENTRY,
    handle: (scope, { id }) => withdrawBroadcast(scope, id),
  }),
  post('/broadcasts/:id/remind', {
    summary: 'Remind those who have not read it, once',
    audit: NO_ENTRY,
    handle: (scope, { id }) => remindUnread(scope, id),
  }),
  get('/broadcasts/:id/recipients', {
    summary: 'The patients it was meant for, by status, with times',
    query: recipientQuery,
    audit: NO_ENTRY,
    handle: (scope, { id, query }) => listRecipients(scope, id, query),
  }),
  post('/broadcasts/:id/recipients/:patientId/told', {
    summary: 'Record, under the caller’s name, that the patient was told by phone',
    audit: changes('notices', PATIENT_IN_RESULT),
    handle: (scope, { id, patientId }) => recordCall(scope, id, patientId),
  }),
  remove('/broadcasts/:id/recipients/:patientId/told', {
    summary: 'Take back one’s own record of a call',
    audit: changes('notices', PATIENT_IN_RESULT),
    handle: (scope, { id, patientId }) => takeBackCall(scope, id, patientId),
  }),
  get('/patients/:id/notices', {
    summary: 'The notices meant for one patient, newest first',
    query: pageQuery,
    audit: opens(PATIENT_IN_PATH),
    handle: (scope, { id, query }) => listNoticesOf(scope, id, query),
  }),
  get('/companion/broadcasts', {
    summary: 'The patient’s notices, newest first',
    access: 'patient',
    query: pageQuery,
    handle: (scope, { query }) => listOwnNotices(scope, query),
  }),
  post('/companion/broadcasts/:id/receipt', {
    summary: 'Report a notice as delivered, read or confirmed',
    access: 'patient',
    body: receiptSchema,
    transaction: OWN_WRITES,
    handle: (scope, { id, body }) => recordReceipt(scope, id, body),
  }),
];
