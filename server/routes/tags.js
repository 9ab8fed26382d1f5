import { pageQuery } from '../../rules/schemas/fields.js';
import { tagPatchSchema, tagSchema } from '../../rules/schemas/tags.js';
import { memberIdsOf } from '../services/patients/groups.js';
import {
  createTag,
  deleteTag,
  getTag,
  getTagWithCount,
  listTags,
  updateTag,
} from '../services/tags.js';
import { changes, foundBy, NO_ENTRY } from './core/audit.js';
import { get, patch, post, remove } from './core/route.js';

const patientsWithTag = (scope, { id }) => memberIdsOf(scope, { type: 'tag', id });

// A new colour changes nobody's file.
const PATIENTS_IF_RENAMED = foundBy(async (scope, { id, body: { name } }) =>
  name && name !== (await getTag(scope, id)).name ? patientsWithTag(scope, { id }) : [],
);

export default [
  get('/tags', {
    summary: 'The studio’s tags',
    query: pageQuery,
    audit: NO_ENTRY,
    handle: (scope, { query }) => listTags(scope, query),
  }),
  post('/tags', {
    summary: 'Create a tag',
    body: tagSchema,
    creates: getTag,
    audit: NO_ENTRY,
    handle: (scope, { body }) => createTag(scope, body),
  }),
  get('/tags/:id', {
    summary: 'One tag, with how many patients have it',
    audit: NO_ENTRY,
    handle: (scope, { id }) => getTagWithCount(scope, id),
  }),
  patch('/tags/:id', {
    summary: 'Rename or recolour a tag',
    body: tagPatchSchema,
    edits: getTag,
    audit: changes('details', PATIENTS_IF_RENAMED),
    handle: (scope, { id, body }) => updateTag(scope, id, body),
  }),
  remove('/tags/:id', {
    summary: 'Delete a tag and take it off its patients',
    audit: changes('details', foundBy(patientsWithTag)),
    handle: (scope, { id }) => deleteTag(scope, id),
  }),
];
