import {
  duplicateCheckSchema,
  patientDeleteSchema,
  patientPatchSchema,
  patientQuery,
  patientSchema,
} from '../../rules/schemas/patients.js';
import { getFirstEntry } from '../services/patients/birthDate.js';
import { countPatients } from '../services/patients/counts.js';
import { findDuplicates } from '../services/patients/duplicates.js';
import { deletePatient } from '../services/patients/deletion.js';
import { createPatient, updatePatient } from '../services/patients/editing.js';
import { renewInviteCode } from '../services/patients/linking.js';
import { getPatient, listPatients } from '../services/patients/reading.js';
import { alters, changes, foundAfter, NO_ENTRY, opens, PATIENT_IN_PATH } from './core/audit.js';
import { get, patch, post, remove } from './core/route.js';
import { READ_ONLY } from './core/transactions.js';

const ACTION_OF_STATUS = { archived: 'archived', active: 'restored' };

const PATIENT_EDIT = alters('details', PATIENT_IN_PATH, {
  read: getPatient,
  fields: [...Object.keys(patientSchema.shape), 'status'],
  actionFor: (field, value) => (field === 'status' ? ACTION_OF_STATUS[value] : 'changed'),
});

export default [
  get('/patients', {
    summary:
      'Patients by name or, with q, by the name, pinyin, initials or phone ending that matched',
    query: patientQuery,
    audit: NO_ENTRY,
    handle: (scope, { query }) => listPatients(scope, query),
  }),
  get('/patients/counts', {
    summary: 'How many are active and archived',
    audit: NO_ENTRY,
    handle: countPatients,
  }),
  post('/patients', {
    summary: 'Add a patient, with a new invite code',
    body: patientSchema,
    creates: getPatient,
    audit: changes(
      'details',
      foundAfter((_scope, _input, { result }) => [result.id]),
      'created',
    ),
    handle: (scope, { body }) => createPatient(scope, body),
  }),
  post('/patients/duplicates', {
    summary: 'Patients with this ID number, or this name and birth date; changes nothing',
    body: duplicateCheckSchema,
    transaction: READ_ONLY,
    audit: NO_ENTRY,
    handle: (scope, { body }) => findDuplicates(scope, body),
  }),
  get('/patients/:id', {
    summary: 'One patient',
    audit: opens(PATIENT_IN_PATH),
    handle: (scope, { id }) => getPatient(scope, id),
  }),
  get('/patients/:id/first-entry', {
    summary: 'The date of the earliest standing record or reading, which the birth cannot be after',
    audit: opens(PATIENT_IN_PATH),
    handle: (scope, { id }) => getFirstEntry(scope, id),
  }),
  patch('/patients/:id', {
    summary: 'Edit a patient; archiving cancels their open follow-ups',
    edits: getPatient,
    body: patientPatchSchema,
    audit: PATIENT_EDIT,
    handle: (scope, { id, body }) => updatePatient(scope, id, body),
  }),
  remove('/patients/:id', {
    summary: 'Delete a patient and everything in their file',
    body: patientDeleteSchema,
    audit: changes('details', PATIENT_IN_PATH, 'deleted'),
    handle: (scope, { id, body }) => deletePatient(scope, id, body),
  }),
  post('/patients/:id/invite-code', {
    summary: 'Issue a new invite code and sign the patient’s phone out',
    audit: changes('details', PATIENT_IN_PATH),
    handle: (scope, { id }) => renewInviteCode(scope, id),
  }),
];
