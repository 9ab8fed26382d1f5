// The condition timeline.
import { Refusal } from '../../rules/errors/index.js';
import { isEditableRecord } from '../../rules/schemas/records.js';
import { attachImage } from './images/access.js';
import { winningChanges } from './common/lastWriteWins.js';
import { refuseFutureDate } from './common/refuseFutureDate.js';

const present = ({ fieldTimes, ...record }) => record;

/** Names the field, so that a missing picture is not taken for a deleted patient. */
const attach = (scope, { attachmentUrl }, patientId) =>
  attachImage(scope, attachmentUrl, patientId).catch(error => {
    throw error instanceof Refusal ? new Refusal(error.code, { field: 'attachmentUrl' }) : error;
  });

export const getRecord = async (scope, id) => present(await scope.records.get(id));

export async function listRecords(scope, patientId, page) {
  await scope.patients.requireAll([patientId]);
  return scope.records.page(
    { match: { patientId }, orderBy: ['date', 'createdAt', 'id'], descending: true, present },
    page,
  );
}

/** For a patient of the studio. `authorName` is null if their own answers made it. */
export function insertRecord(scope, patientId, input) {
  scope.changed(['records'], patientId);
  const author = { authorId: scope.callerId, authorName: scope.user?.displayName };
  return scope.records.create({ ...input, patientId, ...author });
}

export async function createRecord(scope, patientId, input) {
  await scope.patients.requireAll([patientId]);
  refuseFutureDate(scope, input, 'date');
  await attach(scope, input, patientId);
  return present(await insertRecord(scope, patientId, input));
}

/** Rewrites a filed note, after its submission was corrected or voided. */
export async function refileRecord(scope, id, { body, origin }) {
  const record = await scope.records.get(id);
  scope.changed(['records'], record.patientId);
  await scope.records.save(record, { body, origin });
}

export async function updateRecord(scope, id, edit) {
  const record = await scope.records.get(id);
  if (!isEditableRecord(record)) throw new Refusal('record_not_editable');
  refuseFutureDate(scope, edit, 'date');
  await attach(scope, edit, record.patientId);
  scope.changed(['records'], record.patientId);
  return present(await scope.records.save(record, winningChanges(scope, record, edit)));
}
