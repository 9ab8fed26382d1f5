// Putting edits into the queue, and taking them out.
import difference from 'lodash/difference';
import pick from 'lodash/pick';
import { v4 as uuid } from 'uuid';
import { flushStore, reportStorageFailure, store } from '../../store';
import { editChanged, editQueued, editsDiscarded, selectEdits } from '../../store/edits';
import { serverNow, studioToday } from '../studioClock';
import { removePicture, storedPicturesOf, storePicture } from './pictures';

export const currentEdits = () => selectEdits(store.getState());

/** A record that the server does not have holds up the edits made to it since. */
export const isRefusedAdd = ({ kind, refusal }) => kind === 'addRecord' && Boolean(refusal);

/** Resolves once the change would survive a restart, and pictures left without an edit are gone. */
export async function changeQueue(action) {
  const pictures = () => storedPicturesOf(store.getState().edits.queue);
  const before = pictures();
  store.dispatch(action);
  await flushStore();
  await Promise.all(difference(before, pictures()).map(removePicture)).catch(reportStorageFailure);
}

/** The edits to a record or patient that wait for the user to fix or discard them. */
function stuckEditsTo(targetId) {
  const edits = currentEdits().filter(edit => edit.targetId === targetId);
  return edits.some(isRefusedAdd) ? edits : edits.filter(({ refusal }) => refusal);
}

/** The server would refuse it too, but perhaps hours after the form was closed. */
function refuseFutureDates(changes) {
  const field = ['date', 'birthDate'].find(name => changes[name] > studioToday());
  if (field) throw Object.assign(new Error(), { code: 'future_date', fields: { [field]: '' } });
}

/**
 * Queues a form's `values` for its `changedFields`. The form showed any refused edits to the same
 * thing, so this one takes their place.
 */
export async function queueEdit({ kind, patient, targetId, values, changedFields }) {
  const stuck = stuckEditsTo(targetId);
  const fields = [...changedFields, ...stuck.flatMap(({ changes }) => Object.keys(changes))];
  if (fields.length === 0) return;
  const edit = {
    id: uuid(),
    owner: store.getState().session.dataOwner,
    kind: stuck.some(isRefusedAdd) ? 'addRecord' : kind,
    patientId: patient.id,
    patientName: patient.name,
    targetId,
    changes: pick(values, fields),
    editedAt: serverNow(),
  };
  refuseFutureDates(edit.changes);
  await Promise.all(storedPicturesOf([edit]).map(storePicture)).catch(reportStorageFailure);
  await changeQueue(editQueued({ edit, replacedIds: stuck.map(({ id }) => id) }));
}

export function discardEdit(edit) {
  const discarded = isRefusedAdd(edit) ? stuckEditsTo(edit.targetId) : [edit];
  return changeQueue(editsDiscarded(discarded.map(({ id }) => id)));
}

export const retryEdit = ({ id }) => store.dispatch(editChanged({ id, refusal: null }));
