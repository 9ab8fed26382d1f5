// Entering and leaving a session, and whose data this device holds.
import map from 'lodash/map';
import { authenticateRequests, serverEvents } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { reportStorageFailure, store } from '../../store';
import { editsDiscarded, lossReported, selectEdits } from '../../store/edits';
import { dataOwnerChanged, noticeChanged, selectUser, userChanged } from '../../store/session';
import { selectServerAddress } from '../../store/settings';
import { clearTemporaryFiles } from '../device/temporaryFiles';
import { encryptedStorage } from '../storage/encryptedStorage';
import { localPicturesOf } from '../storage/localPictures';
import { flushStore } from '../storage/persistence';
import { storedNameOf } from '../storage/sliceStorage';
import { rememberSignOut, sendSignOuts } from './signOuts';
import { getTokens, saveTokens } from './tokens';

// The server closes the socket of a member who leaves, which may be heard before its answer.
let isLeaving = false;

const discard = edits => store.dispatch(editsDiscarded(map(edits, 'id')));

/** Removes everything but the queued edits, which wait for their own user's next sign-in. */
export function wipeDevice(owner) {
  store.dispatch(dataOwnerChanged(owner));
  queryClient.clear();
  const { queue } = store.getState().edits;
  const kept = queue.length > 0 ? [storedNameOf('edits'), ...localPicturesOf(queue)] : [];
  return Promise.all([
    encryptedStorage.wipe(owner, kept).catch(reportStorageFailure),
    clearTemporaryFiles(),
  ]);
}

/** What is stored belongs to one user, studio and server; any other starts with nothing. */
function acceptUser(user) {
  const account = `${selectServerAddress(store.getState())} ${user.id} `;
  const owner = account + user.studioId;
  store.dispatch(userChanged(user));
  const { session, edits } = store.getState();
  if (session.dataOwner === owner) return;

  const lost = edits.queue.filter(edit => edit.owner.startsWith(account) && edit.owner !== owner);
  discard(lost);
  const wasRemoved =
    !isLeaving && !user.studioId && Boolean(session.dataOwner?.startsWith(account));
  store.dispatch(noticeChanged(wasRemoved ? 'removed' : null));
  store.dispatch(lossReported(isLeaving ? 0 : lost.length));
  wipeDevice(owner);
}

/**
 * Also ends the session that it replaces, as at an unlock by code. The server then closes that
 * session's socket, which comes back on the new one.
 */
export async function beginSession({ user, ...tokens }) {
  const replaced = getTokens();
  await saveTokens(tokens);
  acceptUser(user);
  if (!replaced) return;
  await rememberSignOut(selectServerAddress(store.getState()), replaced);
  sendSignOuts();
}

export function leaveStudio() {
  const user = selectUser(store.getState());
  if (user?.studioId) acceptUser({ ...user, studioId: null, role: 'member' });
}

serverEvents.on('noStudio', leaveStudio);

/** Leaves by the user's own choice, once `tellServer` has worked, now or at a try that went unheard. */
export async function giveUpStudio(tellServer) {
  const isSameOwner = createSameOwnerCheck();
  isLeaving = true;
  try {
    await tellServer();
    if (isSameOwner()) leaveStudio();
  } catch (error) {
    if (error.code !== 'no_studio' && selectUser(store.getState())?.studioId) throw error;
  } finally {
    isLeaving = false;
  }
}

/** Back to Sign-in, keeping edits, drafts and unsent messages for the same user's return. */
export async function suspendSession(notice = 'expired') {
  store.dispatch(userChanged(null));
  store.dispatch(noticeChanged(notice));
  await saveTokens(null);
}

const refreshTokens = authenticateRequests({ getTokens, saveTokens, onRefused: suspendSession });

/** Resolves with whether it worked. */
export const renewTokens = async () =>
  Boolean(getTokens()) &&
  refreshTokens().then(
    () => true,
    () => false,
  );

export async function endSession() {
  discard(selectEdits(store.getState()));
  await Promise.all([suspendSession(null), wipeDevice(null)]);
  await flushStore();
}

/** The device forgets the session at once, and the server is told when it can be reached. */
async function signOutBy(forget) {
  const tokens = getTokens();
  await Promise.all([
    tokens && rememberSignOut(selectServerAddress(store.getState()), tokens),
    forget(),
  ]);
  await sendSignOuts();
}

export const signOut = () => signOutBy(endSession);

/** For a colleague at a locked device, who may not discard its user's edits. */
export const switchUser = () => signOutBy(() => suspendSession(null));

/** Accepts the user that `ask` resolves with, unless the answer outlived the session or studio. */
export async function acceptUserFrom(ask) {
  const isSameOwner = createSameOwnerCheck();
  const user = await ask();
  if (isSameOwner()) acceptUser(user);
  return user;
}

/** Returns a function that tells whether the same user is still signed in to the same studio. */
export function createSameOwnerCheck() {
  const { dataOwner } = store.getState().session;
  return () => {
    const { session } = store.getState();
    return Boolean(session.user) && session.dataOwner === dataOwner;
  };
}
