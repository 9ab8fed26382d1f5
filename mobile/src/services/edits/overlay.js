// Records and patients as they will be once the queue has been sent. One that an edit touches
// has `isPending` while that edit waits for the server, or `refusedEdit` once it waits for the user.
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { listsAfter } from 'rules/groupEdits.js';

export const newestFirst = records => orderBy(records, ['date', 'createdAt'], ['desc', 'desc']);

/** A refused edit that no form can mend. It shows beside what the server has, not in its place. */
export const isKeptApart = ({ refusal }) =>
  ['edit_conflict', 'record_retracted'].includes(refusal?.code);

function applyEdit(item, edit) {
  const changes = isKeptApart(edit) ? {} : edit.changes;
  return {
    ...item,
    ...changes,
    ...(edit.kind === 'editPatient' && listsAfter(item, changes)),
    ...(edit.refusal ? { refusedEdit: edit } : { isPending: true }),
  };
}

export const applyEdits = (item, edits) =>
  edits.filter(({ targetId }) => targetId === item.id).reduce(applyEdit, item);

/** A file or list never shows a refused name or number as the patient's. */
export const applyPatientEdits = (patient, edits) =>
  applyEdits(
    patient,
    edits.map(edit => (edit.refusal ? { ...edit, changes: {} } : edit)),
  );

/** A patient's timeline, with the records that only the queue has. */
export function applyRecordEdits(records, edits, { patientId, authorName }) {
  const own = edits.filter(edit => edit.patientId === patientId && edit.kind !== 'editPatient');
  if (own.length === 0) return records;
  const added = own
    .filter(({ kind }) => kind === 'addRecord')
    .map(({ targetId, editedAt }) => ({
      id: targetId,
      patientId,
      authorName,
      createdAt: new Date(editedAt).toISOString(),
    }));
  // The server may already have one whose answer never came back.
  return newestFirst(uniqBy([...records, ...added], 'id').map(record => applyEdits(record, own)));
}
