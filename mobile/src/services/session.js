// Entering and leaving a session, and whose data this device holds.
import { queryClient } from '../api/queryClient';
import { flushStore, reportStorageFailure, store } from '../store';
import { editsDiscarded, lossReported, selectEdits } from '../store/edits';
import { dataOwnerChanged, selectUser, userChanged } from '../store/session';
import { selectServerAddress } from '../store/settings';
import { storedNameOf } from '../store/sliceStorage';
import { storedPicturesOf } from './edits/pictures';
import { sealedStorage } from './sealedStorage';
import { clearTemporaryFiles } from './temporaryFiles';
import { saveTokens } from './tokens';

const discard = edits => store.dispatch(editsDiscarded(edits.map(({ id }) => id)));

/** Leaves nothing but the edits that wait for another user to sign in again. */
export function wipeDevice(owner) {
  store.dispatch(dataOwnerChanged(owner));
  queryClient.clear();
  const { queue } = store.getState().edits;
  const kept = queue.length > 0 ? [storedNameOf('edits'), ...storedPicturesOf(queue)] : [];
  return Promise.all([
    sealedStorage.wipe(owner, kept).catch(reportStorageFailure),
    clearTemporaryFiles(),
  ]);
}

/** What is stored belongs to one user, studio and server; any other starts with nothing. */
export function acceptUser(user) {
  const account = `${selectServerAddress(store.getState())} ${user.id} `;
  const owner = account + user.studioId;
  store.dispatch(userChanged(user));
  const { session, edits } = store.getState();
  if (session.dataOwner === owner) return;

  const lost = edits.queue.filter(edit => edit.owner.startsWith(account) && edit.owner !== owner);
  discard(lost);
  store.dispatch(lossReported(lost.length));
  wipeDevice(owner);
}

export async function beginSession({ user, ...tokens }) {
  await saveTokens(tokens);
  acceptUser(user);
}

export function leaveStudio() {
  const user = selectUser(store.getState());
  if (user?.studioId) acceptUser({ ...user, studioId: null, role: 'member' });
}

/** Back to Sign-in, keeping edits, drafts and unsent messages for the same user's return. */
export async function suspendSession() {
  store.dispatch(userChanged(null));
  await saveTokens(null);
}

export async function endSession() {
  discard(selectEdits(store.getState()));
  await Promise.all([suspendSession(), wipeDevice(null)]);
  await flushStore();
}

/** Returns a test of whether the same user is still signed in to the same studio. */
export function watchOwner() {
  const { dataOwner } = store.getState().session;
  return () => {
    const { session } = store.getState();
    return Boolean(session.user) && session.dataOwner === dataOwner;
  };
}
