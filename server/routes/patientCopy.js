import { patientCopyQuery } from '../../rules/schemas/patientCopy.js';
import { getCopyVersions, listCopyRows } from '../services/patientCopy.js';
import { NO_ENTRY } from './core/audit.js';
import { get } from './core/route.js';

export default [
  get('/patient-copy', {
    summary: 'The version of each part of the patient list; a part is the start of an id',
    audit: NO_ENTRY,
    handle: getCopyVersions,
  }),
  get('/patient-copy/rows', {
    summary: 'The patients of a range of parts, with their search keys, for an offline copy',
    query: patientCopyQuery,
    audit: NO_ENTRY,
    handle: (scope, { query }) => listCopyRows(scope, query),
  }),
];
