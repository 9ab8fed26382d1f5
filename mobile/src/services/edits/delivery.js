// Sends one edit, and puts the server's answer where the screens and the next start will find it.
import pick from 'lodash/pick';
import { SUBJECTS } from 'rules/subjects.js';
import { updatePatient } from '../../api/patients';
import {
  mapPages,
  patchQuery,
  queriesOf,
  queryClient,
  reloadSubjects,
} from '../../api/queryClient';
import { createRecord, updateRecord } from '../../api/records';
import { editChanged } from '../../store/edits';
import { patchSavedQuery } from '../cache/savedQueries';
import { uploadImage } from '../images';
import { isLocalPicture, readPicture } from '../storage/localPictures';
import { sendWithoutDeletedGroups } from './deletedGroups';
import { newestFirst } from './overlay';
import { changeQueue, liveEdits } from './queue';

const asPatch = ({ id, editedAt, basedOn }, changes) => ({
  ...changes,
  basedOn,
  seen: liveEdits.delete(id) ? pick(basedOn, Object.keys(changes)) : undefined,
  editedAt: new Date(editedAt).toISOString(),
});

const editRecord = (edit, changes) => updateRecord(edit.targetId, asPatch(edit, changes));

const SENDERS = {
  editRecord,
  editPatient: (edit, changes) =>
    sendWithoutDeletedGroups(body => updatePatient(edit.targetId, body), asPatch(edit, changes)),
  addRecord: (edit, changes) =>
    createRecord(edit.patientId, { ...changes, id: edit.targetId }).catch(error => {
      // An earlier try did arrive, though its answer never came, and has been corrected since.
      if (error.code === 'id_in_use') return editRecord(edit, changes);
      throw error;
    }),
};

/** Uploads the edit's picture, once, and resolves with the changes as the server takes them. */
export async function prepareChanges({ id, patientId, changes, uploadedUrl }) {
  if (!isLocalPicture(changes.attachmentUrl)) return changes;
  const attachmentUrl =
    uploadedUrl ?? (await uploadImage(await readPicture(changes.attachmentUrl), { patientId }));
  await changeQueue(editChanged({ id, uploadedUrl: attachmentUrl }));
  return { ...changes, attachmentUrl };
}

export const sendEdit = (edit, changes) => SENDERS[edit.kind](edit, changes);

const replacing = item => items => items.map(known => (known.id === item.id ? item : known));

function putRecord(record) {
  const { id, patientId } = record;
  patchQuery([SUBJECTS.records, { patientId, recordId: id }], () => record);
  return patchSavedQuery([SUBJECTS.records, { patientId }], data =>
    data.pages.some(({ items }) => items.some(known => known.id === id))
      ? mapPages(data, replacing(record))
      : mapPages(data, (items, index) => (index === 0 ? newestFirst([record, ...items]) : items)),
  );
}

function putPatient(patient) {
  for (const [queryKey, data] of queryClient.getQueriesData(queriesOf(SUBJECTS.patients))) {
    if (data?.pages) patchQuery(queryKey, list => mapPages(list, replacing(patient)));
  }
  return patchSavedQuery([SUBJECTS.patients, { patientId: patient.id }], () => patient);
}

export async function cacheAnswer({ kind, patientId }, { overtakenFields, ...answer }) {
  if (overtakenFields?.length > 0) reloadSubjects([SUBJECTS.overtakenEdits]);
  const isPatient = kind === 'editPatient';
  await (isPatient ? putPatient(answer) : putRecord(answer));
  // A colleague may have changed it again since the server answered.
  reloadSubjects([isPatient ? SUBJECTS.patients : SUBJECTS.records], patientId);
}
