import {
  bulkResolutionSchema,
  concernQuery,
  concernSelectionSchema,
  resolutionSchema,
} from '../../rules/schemas/concerns.js';
import { getConcern, listConcerns } from '../services/concerns/reading.js';
import { resolveConcern, resolveSelection } from '../services/concerns/resolving.js';
import { releaseSelection, takeSelection } from '../services/concerns/taking.js';
import { changes, opens, ownersOf, PATIENT_IN_QUERY } from './core/audit.js';
import { get, post } from './core/route.js';

const audit = changes('concerns', ownersOf('concerns'));

export default [
  get('/concerns', {
    summary: 'The open concerns, urgent first and then oldest',
    query: concernQuery,
    audit: opens(PATIENT_IN_QUERY),
    handle: (scope, { query }) => listConcerns(scope, query),
  }),
  get('/concerns/:id', {
    summary: 'One concern, open or not',
    audit: opens(ownersOf('concerns')),
    handle: (scope, { id }) => getConcern(scope, id),
  }),
  post('/concerns/:id/resolve', {
    summary: 'Resolve a concern; a note goes into the timeline',
    body: resolutionSchema,
    creates: getConcern,
    status: 200,
    audit,
    handle: (scope, { id, body }) => resolveConcern(scope, id, body),
  }),
  post('/concerns/resolve', {
    summary: 'Resolve several, of which urgent ones must be one patient’s; gives {resolvedCount}',
    body: bulkResolutionSchema,
    creates: true,
    status: 200,
    audit,
    handle: (scope, { body }) => resolveSelection(scope, body),
  }),
  post('/concerns/take', {
    summary: 'Say that the caller is dealing with these, which stops their escalation',
    body: concernSelectionSchema,
    audit,
    handle: (scope, { body }) => takeSelection(scope, body),
  }),
  post('/concerns/release', {
    summary: 'Give back those that the caller had taken; urgent ones escalate again',
    body: concernSelectionSchema,
    audit,
    handle: (scope, { body }) => releaseSelection(scope, body),
  }),
];
