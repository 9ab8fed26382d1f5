import { pageQuery } from '../../rules/schemas/fields.js';
import { templatePatchSchema, templateSchema } from '../../rules/schemas/templates.js';
import {
  createTemplate,
  getTemplate,
  listTemplates,
  retireTemplate,
  updateTemplate,
} from '../services/followUps/templates.js';
import { get, patch, post, remove } from './core/route.js';

export default [
  get('/templates', {
    summary: 'Follow-up templates, newest first',
    query: pageQuery,
    handle: (scope, { query }) => listTemplates(scope, query),
  }),
  post('/templates', {
    summary: 'Create a template',
    body: templateSchema,
    creates: getTemplate,
    handle: (scope, { body }) => createTemplate(scope, body),
  }),
  get('/templates/:id', {
    summary: 'One template',
    handle: (scope, { id }) => getTemplate(scope, id),
  }),
  patch('/templates/:id', {
    summary: 'Save a new version of a template',
    body: templatePatchSchema,
    handle: (scope, { id, body }) => updateTemplate(scope, id, body),
  }),
  remove('/templates/:id', {
    summary: 'Retire a template; running series go on',
    handle: (scope, { id }) => retireTemplate(scope, id),
  }),
];
