import { pageQuery } from '../../rules/schemas/fields.js';
import { tagPatchSchema, tagSchema } from '../../rules/schemas/tags.js';
import {
  createTag,
  deleteTag,
  getTag,
  getTagWithCount,
  listTags,
  updateTag,
} from '../services/tags.js';
import { get, patch, post, remove } from './core/route.js';

export default [
  get('/tags', {
    summary: 'The studio’s tags',
    query: pageQuery,
    handle: (scope, { query }) => listTags(scope, query),
  }),
  post('/tags', {
    summary: 'Create a tag',
    body: tagSchema,
    creates: getTag,
    handle: (scope, { body }) => createTag(scope, body),
  }),
  get('/tags/:id', {
    summary: 'One tag, with how many patients have it',
    handle: (scope, { id }) => getTagWithCount(scope, id),
  }),
  patch('/tags/:id', {
    summary: 'Rename or recolour a tag',
    body: tagPatchSchema,
    handle: (scope, { id, body }) => updateTag(scope, id, body),
  }),
  remove('/tags/:id', {
    summary: 'Delete a tag and take it off its patients',
    handle: (scope, { id }) => deleteTag(scope, id),
  }),
];
