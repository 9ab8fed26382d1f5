import { savedNoticeEditSchema, savedNoticeSchema } from '../../rules/schemas/broadcasts.js';
import { pageQuery } from '../../rules/schemas/fields.js';
import {
  deleteSavedNotice,
  editSavedNotice,
  getSavedNotice,
  listSavedNotices,
  saveNotice,
} from '../services/broadcasts/savedNotices.js';
import { get, patch, post, remove } from './core/route.js';

export default [
  get('/saved-notices', {
    summary: 'The studio’s reusable notices, by title',
    query: pageQuery,
    handle: (scope, { query }) => listSavedNotices(scope, query),
  }),
  post('/saved-notices', {
    summary: 'Keep a notice for reuse',
    body: savedNoticeSchema,
    creates: getSavedNotice,
    handle: (scope, { body }) => saveNotice(scope, body),
  }),
  patch('/saved-notices/:id', {
    summary: 'Change a reusable notice',
    body: savedNoticeEditSchema,
    handle: (scope, { id, body }) => editSavedNotice(scope, id, body),
  }),
  remove('/saved-notices/:id', {
    summary: 'Delete a reusable notice',
    handle: (scope, { id }) => deleteSavedNotice(scope, id),
  }),
];
