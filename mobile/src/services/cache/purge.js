// Removes deleted patients from everything that the device has cached, whatever its subject.
import { SUBJECTS } from 'rules/subjects.js';
import { queryClient } from '../../api/queryClient';
import { store } from '../../store';
import { draftSaved } from '../../store/drafts';
import { declineQuestion } from '../feedback';
import { createSameOwnerCheck } from '../session';
import { encryptedStorage } from '../storage/encryptedStorage';
import { flushStore } from '../storage/persistence';
import { removeUnsentMessage } from '../unsentMessages';
import { flushQueries } from './savedQueries';
import { QUERIES, queryKeyIn } from './storageNames';

const ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const PICTURE_ID = /\/images\/([0-9a-f-]{36})/g;

const mentions = (value, ids) => (JSON.stringify(value)?.match(ID) ?? []).some(id => ids.has(id));

/**
 * Returns a query's data without the rows that mention `ids`, or undefined if all of it must go.
 * Adds the ids of what belonged to the removed data, such as a thread or a picture, to `ids`.
 */
function purgeData(queryKey, data, ids) {
  function drop(value) {
    if (value?.id && ids.has(value.patientId)) ids.add(value.id);
    for (const [, id] of (JSON.stringify(value) ?? '').matchAll(PICTURE_ID)) ids.add(id);
  }
  function withoutMentions(page) {
    const items = page.items.filter(item => !mentions(item, ids));
    page.items.filter(item => !items.includes(item)).forEach(drop);
    return { ...page, items };
  }
  const isList = data?.pages?.every(page => page.items);
  if (mentions(queryKey, ids)) {
    if (isList) data.pages.forEach(page => page.items.forEach(drop));
    return drop(data);
  }
  if (!mentions(data, ids)) return data;
  return isList ? { ...data, pages: data.pages.map(withoutMentions) } : drop(data);
}

function purgeMemory(ids) {
  for (const query of queryClient.getQueryCache().getAll()) {
    const { queryKey, state } = query;
    if (queryKey[0] === SUBJECTS.patientCopy) continue;
    const data = queryKey[0] === SUBJECTS.images ? null : state.data;
    const left = purgeData(queryKey, data, ids);
    // A query that is on screen is already being reloaded from the server.
    if (left === data || query.isActive()) continue;
    if (left) query.setState({ data: left, isInvalidated: true });
    else queryClient.getQueryCache().remove(query);
  }
}

async function purgeSaved(name, ids, isCurrent) {
  const queryKey = queryKeyIn(name);
  let saved;
  try {
    saved = queryKey[0] !== SUBJECTS.images && (await encryptedStorage.read(name));
  } catch {
    // It may hold the deleted patient, and the server has the rest of it.
    await encryptedStorage.remove(name);
  }
  const data = saved ? saved.value : null;
  const left = purgeData(queryKey, data, ids);
  if (left === data || !isCurrent()) return;
  await (left ? encryptedStorage.write(name, left, saved.savedAt) : encryptedStorage.remove(name));
}

export async function purgePatients(patientIds) {
  const isCurrent = createSameOwnerCheck();
  const ids = new Set(patientIds);
  // It may be about one of them, and asking again is cheap.
  declineQuestion();
  purgeMemory(ids);
  await flushQueries();
  const names = (await encryptedStorage.list(QUERIES)).map(({ name }) => name);
  for (const name of names) await purgeSaved(name, ids, isCurrent);
  // Each pass can find more ids: a patient's thread, and then that thread's pictures.
  for (let known = 0; known < ids.size;) {
    known = ids.size;
    purgeMemory(ids);
    const theirs = names.filter(name => mentions(name, ids));
    for (const name of theirs) await purgeSaved(name, ids, isCurrent);
  }
  const { drafts, outbox } = store.getState();
  outbox.filter(({ roomId }) => ids.has(roomId)).forEach(({ id }) => removeUnsentMessage(id));
  Object.keys(drafts)
    .filter(key => mentions(key, ids))
    .forEach(key => store.dispatch(draftSaved({ key, value: null })));
  await flushStore();
}
