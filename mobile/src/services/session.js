// Entering and leaving a session, and whose data this device holds.
import { queryClient } from '../api/queryClient';
import { store } from '../store';
import { dataOwnerChanged, selectUser, userChanged } from '../store/session';
import { selectServerAddress } from '../store/settings';
import { saveTokens } from './tokens';

/** What is stored belongs to one user, studio and server; any other starts with nothing. */
function handDataTo(owner) {
  if (store.getState().session.dataOwner === owner) return;
  store.dispatch(dataOwnerChanged(owner));
  queryClient.clear();
}

export function acceptUser(user) {
  store.dispatch(userChanged(user));
  handDataTo([selectServerAddress(store.getState()), user.id, user.studioId].join(' '));
}

export async function beginSession({ user, ...tokens }) {
  await saveTokens(tokens);
  acceptUser(user);
}

export function leaveStudio() {
  const user = selectUser(store.getState());
  if (user?.studioId) acceptUser({ ...user, studioId: null, role: 'member' });
}

/** Back to Sign-in, keeping drafts and unsent messages for the same user's return. */
export async function suspendSession() {
  store.dispatch(userChanged(null));
  await saveTokens(null);
}

export async function endSession() {
  await suspendSession();
  handDataTo(null);
}
