// The condition timeline.
import isEmpty from 'lodash/isEmpty.js';
import pick from 'lodash/pick.js';
import { Refusal } from '../../rules/errors/index.js';
import { isEditableRecord, RECORD_FIELDS } from '../../rules/schemas/records.js';
import { refuseBeforeBirth } from './common/refuseBeforeBirth.js';
import { refuseFutureDate } from './common/refuseFutureDate.js';
import { markRetracted, refuseIfFiledByForm } from './common/retraction.js';
import { filedText } from './consultations/filedText.js';
import { attachImage } from './images/access.js';
import { applyEdit } from './versions/editing.js';
import { addVersions, byCaller, listVersions, storedVersionsOf } from './versions/history.js';

const hasSummary = ({ origin }) => origin?.kind === 'consultation';

const present = ({ fieldTimes, ...record }) =>
  hasSummary(record) ? { ...record, summary: record.origin.summary } : record;

/** What each version keeps. */
const contentOf = record =>
  pick(
    present(record),
    isEditableRecord(record) ? RECORD_FIELDS : ['date', 'type', 'title', 'body'],
  );

const asTarget = record => ({ ...record, content: contentOf(record) });

const editedBy = ({ user }, at) => ({ lastEditedAt: at, lastEditedByName: user.displayName });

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
  await refuseBeforeBirth(scope, patientId, input.date, 'date');
  refuseFutureDate(scope, input, 'date');
  await attach(scope, input, patientId);
  return present(await insertRecord(scope, patientId, input));
}

export const listRecordVersions = async (scope, id, page) =>
  listVersions(scope, asTarget(await scope.records.get(id)), page);

/** Rewrites a filed note, after its submission was corrected or voided. */
export async function refileRecord(scope, id, { body, origin }) {
  const record = await scope.records.get(id);
  const at = scope.now();
  scope.changed(['records'], record.patientId);
  const saved = await scope.records.save(record, { body, origin, ...editedBy(scope, at) });
  await addVersions(scope, asTarget(record), await storedVersionsOf(scope, record), [
    { ...byCaller(scope), at, kind: 'edited', changes: { body }, content: contentOf(saved) },
  ]);
}

/** The episode that was closed with a record shows that record's summary. */
async function setEpisodeSummary(scope, { id, patientId }, summary) {
  await scope.episodes.update({ patientId, recordId: id }, { summary });
  scope.changed(['episodes'], patientId);
}

async function checkEdit(scope, record, edit) {
  if (record.retractedAt) throw new Refusal('record_retracted');
  if (!isEditableRecord(record)) throw new Refusal('record_not_editable');
  if (edit.summary !== undefined && !hasSummary(record)) {
    throw new Refusal('no_summary', { field: 'summary' });
  }
  refuseFutureDate(scope, edit, 'date');
  if (edit.date) await refuseBeforeBirth(scope, record.patientId, edit.date, 'date');
  await attach(scope, edit, record.patientId);
}

export async function updateRecord(scope, id, edit) {
  let record = await scope.records.get(id);
  const outcome = await applyEdit(
    scope,
    asTarget(record),
    edit,
    async ({ changes, fieldTimes, at }) => {
      await checkEdit(scope, record, edit);
      const { summary } = changes;
      if (summary !== undefined) await setEpisodeSummary(scope, record, summary);
      scope.changed(['records'], record.patientId);
      record = await scope.records.save(record, {
        ...changes,
        ...(summary !== undefined && filedText({ ...record.origin, summary })),
        ...(!isEmpty(changes) && editedBy(scope, at)),
        fieldTimes,
      });
      return contentOf(record);
    },
  );
  return { ...present(record), ...outcome };
}

export async function retractRecord(scope, id, { reason }) {
  const record = await scope.records.get(id);
  refuseIfFiledByForm(record);
  if (hasSummary(record)) await setEpisodeSummary(scope, record, '');
  return present(await markRetracted(scope, 'records', record, reason));
}
