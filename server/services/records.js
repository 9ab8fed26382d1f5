// The condition timeline.
import { Refusal } from '../../rules/errors/index.js';
import { attachImage } from './images/access.js';
import { winningChanges } from './lastWriteWins.js';
import { refuseFutureDate } from './refuseFutureDate.js';

const present = ({ fieldTimes, ...record }) => record;

export const getRecord = async (scope, id) => present(await scope.records.get(id));

export async function listRecords(scope, patientId, page) {
  await scope.patients.requireAll([patientId]);
  return scope.records.page(
    { match: { patientId }, orderBy: ['date', 'createdAt', 'id'], descending: true, present },
    page,
  );
}

/** `authorName` is null when the patient's own answers made the record. */
export const createRecord = (scope, patientId, input) =>
  scope.write(async () => {
    await scope.patients.requireAll([patientId]);
    refuseFutureDate(scope, input, 'date');
    await attachImage(scope, input.attachmentUrl, patientId);
    scope.changed(['records'], patientId);
    return present(
      await scope.records.create({
        ...input,
        patientId,
        authorId: scope.callerId,
        authorName: scope.user?.displayName,
      }),
    );
  });

/** Rewrites a filed note, after its submission was corrected or voided. */
export const refileRecord = (scope, id, { body, origin }) =>
  scope.write(async () => {
    const record = await scope.records.get(id);
    scope.changed(['records'], record.patientId);
    await scope.records.save(record, { body, origin });
  });

export const updateRecord = (scope, id, edit) =>
  scope.write(async () => {
    const record = await scope.records.get(id);
    if (record.origin?.kind === 'followUp') throw new Refusal('record_not_editable');
    refuseFutureDate(scope, edit, 'date');
    await attachImage(scope, edit.attachmentUrl, record.patientId);
    scope.changed(['records'], record.patientId);
    return present(await scope.records.save(record, winningChanges(scope, record, edit)));
  });
