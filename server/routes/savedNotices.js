import { savedNoticeEditSchema, savedNoticeSchema } from '../../rules/schemas/broadcasts.js';
import { pageQuery } from '../../rules/schemas/fields.js';
import {
  deleteSavedNotice,
  editSavedNotice,
  getSavedNotice,
  listSavedNotices,
  saveNotice,
} from '../services/broadcasts/savedNotices.js';
import { NO_ENTRY } from './core/audit.js';
import { get, patch, post, remove } from './core/route.js';

export default [
  get('/saved-notices', {
    summary: 'The studio’s reusable notices, by title',
    query: pageQuery,
    audit: NO_ENTRY,
    handle: (scope, { query }) => listSavedNotices(scope, query),
  }),
  post('/saved-notices', {
    summary: 'Keep a notice for reuse',
    body: savedNoticeSchema,
    creates: getSavedNotice,
    audit: NO_ENTRY,
    handle: (scope, { body }) => saveNotice(scope, body),
  }),
  patch('/saved-notices/:id', {
    summary: 'Change a reusable notice',
    body: savedNoticeEditSchema,
    edits: getSavedNotice,
    audit: NO_ENTRY,
    handle: (scope, { id, body }) => editSavedNotice(scope, id, body),
  }),
  remove('/saved-notices/:id', {
    summary: 'Delete a reusable notice',
    audit: NO_ENTRY,
    handle: (scope, { id }) => deleteSavedNotice(scope, id),
  }),
];
