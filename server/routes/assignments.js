import {
  assignmentQuery,
  sendFollowUpSchema,
  submissionSchema,
} from '../../rules/schemas/assignments.js';
import { audiencePreviewSchema } from '../../rules/schemas/audiences.js';
import { pageQuery } from '../../rules/schemas/fields.js';
import {
  getAssignment,
  listAssignments,
  listOwnAssignments,
} from '../services/followUps/assignments.js';
import { submitAssignment, submitOwnAssignment } from '../services/followUps/filing.js';
import { previewFollowUp, sendFollowUp } from '../services/followUps/sending.js';
import { get, post } from './core/route.js';

export default [
  post('/assignments/preview', {
    summary: 'Count who would get a follow-up',
    body: audiencePreviewSchema,
    handle: (scope, { body }) => previewFollowUp(scope, body),
  }),
  post('/assignments', {
    summary: 'Send a follow-up, one assignment per patient; gives {createdCount}',
    body: sendFollowUpSchema,
    creates: true,
    handle: (scope, { body }) => sendFollowUp(scope, body),
  }),
  get('/assignments', {
    summary: 'Assignments by due date',
    query: assignmentQuery,
    handle: (scope, { query }) => listAssignments(scope, query),
  }),
  get('/assignments/:id', {
    summary: 'One assignment with its questions',
    handle: (scope, { id }) => getAssignment(scope, id),
  }),
  post('/assignments/:id/submit', {
    summary: 'Fill a form in for the patient, and file it',
    body: submissionSchema,
    handle: (scope, { id, body }) => submitAssignment(scope, id, body),
  }),
  get('/companion/assignments', {
    summary: 'The forms the patient can answer now',
    access: 'patient',
    query: pageQuery,
    handle: (scope, { query }) => listOwnAssignments(scope, query),
  }),
  post('/companion/assignments/:id/submit', {
    summary: 'Answer a form; safe to repeat',
    access: 'patient',
    body: submissionSchema,
    handle: (scope, { id, body }) => submitOwnAssignment(scope, id, body),
  }),
];
