// Putting edits into the queue, and taking them out.
import difference from 'lodash/difference';
import isEmpty from 'lodash/isEmpty';
import map from 'lodash/map';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';
import { v4 as uuid } from 'uuid';
import { reportStorageFailure, store } from '../../store';
import { selectIsOffline } from '../../store/connection';
import { editChanged, editQueued, editsDiscarded, selectEdits } from '../../store/edits';
import { serverNow, studioToday } from '../../store/studioClock';
import { removePicture, localPicturesOf, storePicture } from '../storage/localPictures';
import { flushStore } from '../storage/persistence';
import { basisOf, changesOf, formFieldsOf } from './changes';
import { isKeptApart } from './overlay';

export const currentEdits = () => selectEdits(store.getState());

/**
 * The ids of edits that were made while the server answered, and have not been tried. These stop at
 * a colleague's change that their writer has not seen. After a failure or a restart, the later wins.
 */
export const liveEdits = new Set();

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
  return edits.some(isRefusedAdd)
    ? edits
    : edits.filter(edit => edit.refusal && !isKeptApart(edit));
}

/** The server refuses these too, but perhaps hours after the form was closed. */
function refuseImpossibleDates(changes, { birthDate }) {
  const refuse = (code, field) => {
    throw Object.assign(new Error(), { code, fields: { [field]: '' } });
  };
  const future = ['date', 'birthDate'].find(name => changes[name] > studioToday());
  if (future) refuse('future_date', future);
  if (changes.date < birthDate) refuse('before_birth', 'date');
}

/** Queues {kind, patientId, patientName, targetId, changes, basedOn} in place of the `replaced` edits. */
export async function queueChanges(made, replaced = []) {
  const replacedIds = map(replaced, 'id');
  if (isEmpty(made.changes)) return changeQueue(editsDiscarded(replacedIds));
  const state = store.getState();
  const edit = { ...made, id: uuid(), owner: state.session.dataOwner, editedAt: serverNow() };
  if (!selectIsOffline(state)) liveEdits.add(edit.id);
  await Promise.all(localPicturesOf([edit]).map(storePicture)).catch(reportStorageFailure);
  await changeQueue(editQueued({ edit, replacedIds }));
}

/**
 * Queues a form's `values` for its `changedFields`. `known` is the record or patient as the writer
 * knew it. The form showed any refused edits to the same thing, so this one takes their place.
 */
export async function queueEdit({ kind, patient, targetId, values, changedFields, known = {} }) {
  const blocked = blockedEditsTo(targetId);
  const changes = changesOf(values, [...changedFields, ...blocked.flatMap(formFieldsOf)], known);
  refuseImpossibleDates(changes, patient);
  await queueChanges(
    {
      kind: blocked.some(isRefusedAdd) ? 'addRecord' : kind,
      patientId: patient.id,
      patientName: patient.name,
      targetId,
      changes,
      basedOn: basisOf(changes, known, blocked),
    },
    blocked,
  );
}

/** Of an edit that was refused because a colleague had changed them too. */
export const conflictingFields = ({ changes, basedOn, refusal: { theirs } }) =>
  Object.keys(theirs).filter(
    field => field in changes && ![changes[field], basedOn[field]].includes(theirs[field]),
  );

/** `sides` has "mine" or "theirs" for each conflicting field. The edit's other changes go ahead. */
export function settleConflict(edit, sides) {
  const changes = omitBy(edit.changes, (_, field) => sides[field] === 'theirs');
  const basedOn = pick(edit.refusal.theirs, Object.keys(changes));
  const made = pick(edit, 'kind', 'patientId', 'patientName', 'targetId');
  return queueChanges({ ...made, changes, basedOn }, [edit]);
}

export function discardEdit(edit) {
  const discarded = isRefusedAdd(edit) ? blockedEditsTo(edit.targetId) : [edit];
  return changeQueue(editsDiscarded(map(discarded, 'id')));
}

export const retryEdit = ({ id }) => store.dispatch(editChanged({ id, refusal: null }));
