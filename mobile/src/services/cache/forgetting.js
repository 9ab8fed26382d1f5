// Removes deleted patients from everything that the device has cached, whatever its subject.
import { queryClient } from '../../api/queryClient';
import { flushStore, store } from '../../store';
import { draftSaved } from '../../store/drafts';
import { sealedStorage } from '../sealedStorage';
import { watchOwner } from '../session';
import { removeUnsentMessage } from '../unsentMessages';
import { QUERIES, queryKeyIn } from './names';
import { flushQueries } from './savedQueries';

const ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const PICTURE_ID = /\/images\/([0-9a-f-]{36})/g;

const mentions = (value, ids) => (JSON.stringify(value)?.match(ID) ?? []).some(id => ids.has(id));

/**
 * What is left of one query's data: nothing if it is about one of `ids`, otherwise its other rows.
 * Adds what goes with them, such as a thread or a picture, to `ids`.
 */
function scrub(queryKey, data, ids) {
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

function scrubMemory(ids) {
  for (const query of queryClient.getQueryCache().getAll()) {
    const { queryKey, state } = query;
    if (queryKey[0] === 'patientCopy') continue;
    const data = queryKey[0] === 'images' ? null : state.data;
    const left = scrub(queryKey, data, ids);
    // What is on a screen is being reloaded, and the server knows best what remains of it.
    if (left === data || query.isActive()) continue;
    if (left) query.setState({ data: left, isInvalidated: true });
    else queryClient.getQueryCache().remove(query);
  }
}

async function scrubSaved(name, ids, isCurrent) {
  const queryKey = queryKeyIn(name);
  const saved = queryKey[0] !== 'images' && (await sealedStorage.read(name).catch(() => null));
  const data = saved ? saved.value : null;
  const left = scrub(queryKey, data, ids);
  if (left === data || !isCurrent()) return;
  await (left ? sealedStorage.write(name, left, saved.savedAt) : sealedStorage.remove(name));
}

export async function forgetPatients(patientIds) {
  const isCurrent = watchOwner();
  const ids = new Set(patientIds);
  scrubMemory(ids);
  await flushQueries();
  const names = (await sealedStorage.list(QUERIES)).map(({ name }) => name);
  for (const name of names) await scrubSaved(name, ids, isCurrent);
  // What went has led to more, such as a thread and then its pictures.
  for (let known = 0; known < ids.size;) {
    known = ids.size;
    scrubMemory(ids);
    const theirs = names.filter(name => mentions(name, ids));
    for (const name of theirs) await scrubSaved(name, ids, isCurrent);
  }
  const { drafts, outbox } = store.getState();
  outbox.filter(({ roomId }) => ids.has(roomId)).forEach(({ id }) => removeUnsentMessage(id));
  Object.keys(drafts)
    .filter(key => mentions(key, ids))
    .forEach(key => store.dispatch(draftSaved({ key, value: null })));
  await flushStore();
}
