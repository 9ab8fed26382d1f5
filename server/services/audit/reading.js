// The audit trail as the owner reads it. Patients are looked up now, so a deleted one has no name.
import { Refusal } from '../../../rules/errors/index.js';
import { PATIENT_CARD_COLUMNS, withPatientCard } from '../patients/reading.js';
import { openingsOf } from './openings.js';

const NEWEST_FIRST = { orderBy: ['audit_entries.id'], descending: true };

const joinPatient = table => `LEFT JOIN patients ON patients.id = ${table}.fileId`;

function present(row) {
  const { patient } = withPatientCard(row);
  row.patient = patient.id ? patient : null;
  return row;
}

/** Enough of a patient's entries to fill a page. Two queries, so that each is a range of an index. */
async function entryIdsAbout(scope, patientId, filter, { cursor, limit }) {
  const pageOf = query =>
    scope.auditEntries.page(
      { columns: 'id', ...NEWEST_FIRST, ...query },
      { cursor, limit: limit + 1 },
    );
  const own = await pageOf({ match: { ...filter, fileId: patientId } });
  const shared = await pageOf({
    match: { ...filter, fileId: null },
    where: [
      `(SELECT COUNT(*) FROM audit_files
        WHERE entryId = audit_entries.id AND audit_files.fileId = :patientId) > 0`,
    ],
    params: { patientId },
  });
  return [...own.items, ...shared.items].map(({ id }) => id);
}

export async function listAuditEntries(scope, { patientId, action, ...page }) {
  await openingsOf(scope).store();
  const filter = action ? { action } : {};
  return scope.auditEntries.page(
    {
      columns: `audit_entries.id, at, userId, userName, action, part, fileId AS patientId,
        fileCount AS patientCount, ${PATIENT_CARD_COLUMNS},
        (SELECT email FROM users WHERE users.id = audit_entries.userId) AS userEmail`,
      join: joinPatient('audit_entries'),
      match: patientId ? { id: await entryIdsAbout(scope, patientId, filter, page) } : filter,
      ...NEWEST_FIRST,
      present,
    },
    page,
  );
}

export async function listPatientsOfEntry(scope, entryId, page) {
  if (!(await scope.auditEntries.findOne({ id: entryId }))) throw new Refusal('not_found');
  const { items, nextCursor } = await scope.auditFiles.page(
    {
      columns: `fileId, ${PATIENT_CARD_COLUMNS}`,
      join: joinPatient('audit_files'),
      match: { entryId },
      orderBy: ['fileId'],
      present,
    },
    page,
  );
  return {
    items: items.map(({ fileId, patient }) => ({ patientId: fileId, patient })),
    nextCursor,
  };
}
