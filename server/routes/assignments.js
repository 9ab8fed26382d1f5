import {
  assignmentQuery,
  callSchema,
  correctionSchema,
  recipientsPageSchema,
  rescheduleSchema,
  reviewSchema,
  selectionSchema,
  sendFollowUpSchema,
  sendingPreviewSchema,
  submissionSchema,
  voidingSchema,
} from '../../rules/schemas/assignments.js';
import { pageQuery } from '../../rules/schemas/fields.js';
import {
  getAssignment,
  listAssignments,
  listOwnAssignments,
} from '../services/followUps/assignments.js';
import {
  correctSubmission,
  markReviewed,
  voidSubmission,
} from '../services/followUps/decisions.js';
import { submitAssignment, submitOwnAssignment } from '../services/followUps/filing.js';
import {
  logCall,
  remindPatients,
  rescheduleAssignments,
  skipAssignments,
  stopSeries,
} from '../services/followUps/managing.js';
import { listRecipients, previewSending } from '../services/followUps/recipients.js';
import { sendFollowUp } from '../services/followUps/sending.js';
import { getTrends } from '../services/followUps/trends.js';
import { markOverdue } from '../services/followUps/overdue.js';
import {
  changes,
  NO_ENTRY,
  opens,
  ownersOf,
  PATIENT_IN_PATH,
  PATIENT_IN_QUERY,
  PATIENT_IN_RESULT,
  PATIENTS_IN_BACKLOG,
} from './core/audit.js';
import { eachAfter, get, post } from './core/route.js';
import { READ_ONLY, WITH_BACKLOG } from './core/transactions.js';

const onSelection = (action, summary, body, service) =>
  post(`/assignments/${action}`, {
    summary: `${summary}; gives {changedCount, unchangedCount}`,
    body,
    creates: true,
    audit: changes('followUps', ownersOf('assignments')),
    handle: (scope, input) => service(scope, input.body),
  });

const onOne = (action, summary, body, service, edits) =>
  post(`/assignments/:id/${action}`, {
    summary,
    body,
    edits,
    creates: getAssignment,
    audit: changes('followUps', PATIENT_IN_RESULT),
    handle: (scope, input) => service(scope, input.id, input.body),
  });

export default eachAfter(markOverdue, [
  post('/assignments/preview', {
    summary: 'Who would get a form or plan, who already has it, and who is left out',
    body: sendingPreviewSchema,
    transaction: READ_ONLY,
    audit: NO_ENTRY,
    handle: (scope, { body }) => previewSending(scope, body),
  }),
  post('/assignments/recipients', {
    summary: 'A page of one group of patients in the preview',
    body: recipientsPageSchema,
    transaction: READ_ONLY,
    audit: NO_ENTRY,
    handle: (scope, { body }) => listRecipients(scope, body),
  }),
  post('/assignments', {
    summary: 'Send a follow-up, one assignment per patient; gives {createdCount, skippedCount?}',
    body: sendFollowUpSchema,
    creates: true,
    transaction: WITH_BACKLOG,
    audit: changes('followUps', PATIENTS_IN_BACKLOG),
    handle: (scope, { body }) => sendFollowUp(scope, body),
  }),
  get('/assignments', {
    summary: 'Assignments by due date; `past` leaves out the pending ones',
    query: assignmentQuery,
    audit: opens(PATIENT_IN_QUERY),
    handle: (scope, { query }) => listAssignments(scope, query),
  }),
  get('/assignments/:id', {
    summary: 'One assignment with its questions and its log',
    audit: opens(ownersOf('assignments')),
    handle: (scope, { id }) => getAssignment(scope, id),
  }),
  post('/assignments/:id/submit', {
    summary: 'Fill a form in for the patient, and file it',
    body: submissionSchema,
    audit: changes('followUps', PATIENT_IN_RESULT),
    handle: (scope, { id, body }) => submitAssignment(scope, id, body),
  }),
  onOne('review', 'Mark a submission reviewed', reviewSchema, markReviewed),
  onOne(
    'correct',
    'Correct a submission, its note and readings',
    correctionSchema,
    correctSubmission,
    getAssignment,
  ),
  onOne('void', 'Void a submission and its readings', voidingSchema, voidSubmission),
  onOne('calls', 'Log a call to the patient', callSchema, logCall),
  onSelection(
    'reschedule',
    'Move forms to a new due date',
    rescheduleSchema,
    rescheduleAssignments,
  ),
  onSelection('skip', 'Skip forms; their series go on', selectionSchema, skipAssignments),
  onSelection('stop', 'Stop the series or plans of these forms', selectionSchema, stopSeries),
  onSelection('remind', 'Remind the patients of these forms', selectionSchema, remindPatients),
  get('/patients/:id/trends', {
    summary: 'A patient’s number answers over time, and what changed in their latest forms',
    audit: opens(PATIENT_IN_PATH),
    handle: (scope, { id }) => getTrends(scope, id),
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
]);
