import { pageQuery } from '../../rules/schemas/fields.js';
import { quickReplyPatchSchema, quickReplySchema } from '../../rules/schemas/quickReplies.js';
import {
  createQuickReply,
  deleteQuickReply,
  getQuickReply,
  listQuickReplies,
  updateQuickReply,
} from '../services/quickReplies.js';
import { NO_ENTRY } from './core/audit.js';
import { get, patch, post, remove } from './core/route.js';

export default [
  get('/quick-replies', {
    summary: 'The studio’s quick replies, oldest first',
    query: pageQuery,
    audit: NO_ENTRY,
    handle: (scope, { query }) => listQuickReplies(scope, query),
  }),
  post('/quick-replies', {
    summary: 'Add a quick reply; the app fills the patient’s name in at {name}',
    body: quickReplySchema,
    creates: getQuickReply,
    audit: NO_ENTRY,
    handle: (scope, { body }) => createQuickReply(scope, body),
  }),
  patch('/quick-replies/:id', {
    summary: 'Edit a quick reply',
    body: quickReplyPatchSchema,
    edits: getQuickReply,
    audit: NO_ENTRY,
    handle: (scope, { id, body }) => updateQuickReply(scope, id, body),
  }),
  remove('/quick-replies/:id', {
    summary: 'Delete a quick reply',
    audit: NO_ENTRY,
    handle: (scope, { id }) => deleteQuickReply(scope, id),
  }),
];
