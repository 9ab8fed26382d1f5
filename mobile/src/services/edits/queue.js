// Putting edits into the queue, and taking them out.
import difference from 'lodash/difference';
import map from 'lodash/map';
import pick from 'lodash/pick';
import { v4 as uuid } from 'uuid';
import { reportStorageFailure, store } from '../../store';
import { editChanged, editQueued, editsDiscarded, selectEdits } from '../../store/edits';
import { serverNow, studioToday } from '../../store/studioClock';
import { removePicture, localPicturesOf, storePicture } from '../storage/localPictures';
import { flushStore } from '../storage/persistence';

export const currentEdits = () => selectEdits(store.getState());

/** A new record that the server refused blocks the later edits to it. */
export const isRefusedAdd = ({ kind, refusal }) => kind === 'addRecord' && Boolean(refusal);

/** Resolves once the change would survive a restart, and pictures left without an edit are gone. */
export async function changeQueue(action) {
  const pictures = () => localPicturesOf(store.getState().edits.queue);
  const before = pictures();
  store.dispatch(action);
  await flushStore();
  await Promise.all(difference(before, pictures()).map(removePicture)).catch(reportStorageFailure);
}

/** The edits to a record or patient that wait for the user to fix or discard them. */
function blockedEditsTo(targetId) {
  const edits = currentEdits().filter(edit => edit.targetId === targetId);
  return edits.some(isRefusedAdd) ? edits : edits.filter(({ refusal }) => refusal);
}

/** The server refuses a future date too, but perhaps hours after the form was closed. */
function refuseFutureDates(changes) {
  const field = ['date', 'birthDate'].find(name => changes[name] > studioToday());
  if (field) throw Object.assign(new Error(), { code: 'future_date', fields: { [field]: '' } });
}

/**
 * Queues a form's `values` for its `changedFields`. The form showed any refused edits to the same
 * thing, so this one takes their place.
 */
export async function queueEdit({ kind, patient, targetId, values, changedFields }) {
  const blocked = blockedEditsTo(targetId);
  const fields = [...changedFields, ...blocked.flatMap(({ changes }) => Object.keys(changes))];
  if (fields.length === 0) return;
  const edit = {
    id: uuid(),
    owner: store.getState().session.dataOwner,
    kind: blocked.some(isRefusedAdd) ? 'addRecord' : kind,
    patientId: patient.id,
    patientName: patient.name,
    targetId,
    changes: pick(values, fields),
    editedAt: serverNow(),
  };
  refuseFutureDates(edit.changes);
  await Promise.all(localPicturesOf([edit]).map(storePicture)).catch(reportStorageFailure);
  await changeQueue(editQueued({ edit, replacedIds: map(blocked, 'id') }));
}

export function discardEdit(edit) {
  const discarded = isRefusedAdd(edit) ? blockedEditsTo(edit.targetId) : [edit];
  return changeQueue(editsDiscarded(map(discarded, 'id')));
}

export const retryEdit = ({ id }) => store.dispatch(editChanged({ id, refusal: null }));
