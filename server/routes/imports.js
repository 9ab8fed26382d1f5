import {
  importQuery,
  inviteCodeExportSchema,
  MAX_IMPORT_MEGABYTES,
} from '../../rules/schemas/imports.js';
import { byCaller, limitRequests } from '../middlewares/limits.js';
import { importPatients } from '../services/imports/importing.js';
import { AWAITS_LINK, exportInviteCodes } from '../services/imports/inviteCodes.js';
import { CSV_TYPE } from '../services/common/spreadsheet.js';
import { exportsFrom, foundBy, OWN_ENTRY } from './core/audit.js';
import { post } from './core/route.js';
import { OWN_WRITES, READ_ONLY } from './core/transactions.js';

export default [
  post('/patients/import', {
    summary: 'Add the patients of an xlsx or CSV list; gives {created, duplicates, rejected}',
    query: importQuery,
    upload: MAX_IMPORT_MEGABYTES,
    isLocalised: true,
    limits: [limitRequests({ by: byCaller, max: 200, minutes: 10 })],
    transaction: OWN_WRITES,
    audit: OWN_ENTRY,
    handle: (scope, { file, query, language }) =>
      importPatients(scope, file.buffer, { ...query, language }),
  }),
  post('/patients/invite-codes', {
    summary: 'As CSV, the invite codes of those of these patients who have yet to link an app',
    body: inviteCodeExportSchema,
    isLocalised: true,
    produces: CSV_TYPE,
    transaction: READ_ONLY,
    audit: exportsFrom(
      'inviteCodes',
      foundBy((scope, { body }) => scope.patients.distinct('id', { id: body.ids, ...AWAITS_LINK })),
    ),
    handle: (scope, { body, language }) => exportInviteCodes(scope, { ...body, language }),
  }),
];
