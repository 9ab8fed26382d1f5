// Sign-outs that the server has not heard of yet. Each keeps its session's refresh token, where
// the tokens are kept, until its own server has revoked it.
import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import unionBy from 'lodash/unionBy';
import { revokeSession } from '../../api/accounts';
import { onNetworkChange } from '../device/network';
import { retryRead } from '../storage/retryRead';
import { secureStorage } from '../storage/secureStorage';

const KEY = 'signOuts';
const RETRY_MS = 10000;
// By then the server has ended an idle session by itself.
const GIVE_UP_MS = 90 * 86400000;

let waiting = [];
let lastChange = Promise.resolve();

/** Reads before it writes, since another tab may have added one. If storage fails, memory serves. */
function changeWaiting(change) {
  lastChange = lastChange.then(async () => {
    try {
      const stored = JSON.parse((await retryRead(() => secureStorage.getItem(KEY))) ?? '[]');
      const before = unionBy(stored, waiting, 'refreshToken');
      const after = change(before);
      if (!isEqual(after, stored)) await secureStorage.setItem(KEY, JSON.stringify(after));
      waiting = after;
    } catch {
      waiting = change(waiting);
    }
  });
  return lastChange;
}

export const rememberSignOut = (address, { refreshToken }) =>
  changeWaiting(list => [...list, { address, refreshToken, at: Date.now() }]);

/** Never rejects: what does not get through goes on waiting. */
export async function sendSignOuts() {
  await changeWaiting(list => list.filter(({ at }) => Date.now() - at < GIVE_UP_MS));
  await Promise.all(
    waiting.map(({ address, refreshToken }) =>
      revokeSession(address, refreshToken).then(
        () => changeWaiting(list => list.filter(one => one.refreshToken !== refreshToken)),
        noop,
      ),
    ),
  );
}

/** Returns the function that stops. */
export function keepSendingSignOuts() {
  const sendAny = () => waiting.length > 0 && sendSignOuts();
  const timer = setInterval(sendAny, RETRY_MS);
  const stopWatching = onNetworkChange(sendAny);
  sendSignOuts();
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}
