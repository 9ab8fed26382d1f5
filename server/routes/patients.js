import {
  patientDeleteSchema,
  patientPatchSchema,
  patientQuery,
  patientSchema,
} from '../../rules/schemas/patients.js';
import { createPatient, deletePatient, updatePatient } from '../services/patients/editing.js';
import { renewInviteCode } from '../services/patients/linking.js';
import { countPatients, getPatient, listPatients } from '../services/patients/reading.js';
import { get, patch, post, remove } from './core/route.js';

export default [
  get('/patients', {
    summary: 'Patients by name; q matches name, pinyin, initials or the end of the phone',
    query: patientQuery,
    handle: (scope, { query }) => listPatients(scope, query),
  }),
  get('/patients/counts', { summary: 'How many are active and archived', handle: countPatients }),
  post('/patients', {
    summary: 'Add a patient, with a new invite code',
    body: patientSchema,
    creates: getPatient,
    handle: (scope, { body }) => createPatient(scope, body),
  }),
  get('/patients/:id', {
    summary: 'One patient',
    handle: (scope, { id }) => getPatient(scope, id),
  }),
  patch('/patients/:id', {
    summary: 'Edit a patient; archiving cancels their open follow-ups',
    body: patientPatchSchema,
    handle: (scope, { id, body }) => updatePatient(scope, id, body),
  }),
  remove('/patients/:id', {
    summary: 'Delete a patient and everything in their file',
    body: patientDeleteSchema,
    handle: (scope, { id, body }) => deletePatient(scope, id, body),
  }),
  post('/patients/:id/invite-code', {
    summary: 'Issue a new invite code and sign the patient’s phone out',
    handle: (scope, { id }) => renewInviteCode(scope, id),
  }),
];
