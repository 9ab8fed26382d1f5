import { audiencePreviewSchema } from '../../rules/schemas/audiences.js';
import { broadcastSchema, receiptSchema } from '../../rules/schemas/broadcasts.js';
import { pageQuery } from '../../rules/schemas/fields.js';
import { getBroadcast, listBroadcasts } from '../services/broadcasts/history.js';
import { listOwnNotices, recordReceipt } from '../services/broadcasts/notices.js';
import { previewBroadcast, sendBroadcast } from '../services/broadcasts/sending.js';
import { get, post } from './core/route.js';

export default [
  post('/broadcasts/preview', {
    summary: 'Count who would get a broadcast and who would not',
    body: audiencePreviewSchema,
    handle: (scope, { body }) => previewBroadcast(scope, body),
  }),
  post('/broadcasts', {
    summary: 'Send a notice; at most 10 per user and studio day',
    body: broadcastSchema,
    creates: getBroadcast,
    handle: (scope, { body }) => sendBroadcast(scope, body),
  }),
  get('/broadcasts', {
    summary: 'Sent notices with their counts, newest first',
    query: pageQuery,
    handle: (scope, { query }) => listBroadcasts(scope, query),
  }),
  get('/broadcasts/:id', {
    summary: 'One broadcast',
    handle: (scope, { id }) => getBroadcast(scope, id),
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
    handle: (scope, { id, body }) => recordReceipt(scope, id, body),
  }),
];
