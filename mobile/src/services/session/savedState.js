// What the device has saved for the app's start. All of it is read before any of it is written,
// so that a value which cannot be read is never taken for an empty one and overwritten.
import isNil from 'lodash/isNil';
import noop from 'lodash/noop';
import omitBy from 'lodash/omitBy';
import { reportStorageFailure } from '../../store';
import { sessionSlice } from '../../store/session';
import { loadCipher } from '../storage/cipher';
import { encryptedStorage } from '../storage/encryptedStorage';
import { startPersisting } from '../storage/persistence';
import { retryRead } from '../storage/retryRead';
import { ENCRYPTED_SLICES, PLAIN_SLICES, readSlice, STORED_SLICES } from '../storage/sliceStorage';
import { wipeDevice } from './index';
import { readTokens, restoreTokens, saveTokens } from './tokens';

const READERS = {
  ...Object.fromEntries(STORED_SLICES.map(slice => [slice, () => readSlice(slice)])),
  owner: encryptedStorage.readOwner,
  tokens: readTokens,
};

// What a user can lose, and the values that each part needs. The settings hold the app lock, so going
// on without them must not leave anyone signed in.
const PARTS = {
  ...Object.fromEntries(ENCRYPTED_SLICES.map(slice => [slice, [slice, 'owner']])),
  // Each edit names its own owner.
  edits: ['edits'],
  signIn: [...PLAIN_SLICES, 'tokens'],
};

/** Resolves with the `values` that could be read, and the names of the `unreadable` PARTS. */
export async function readSavedState() {
  const values = {};
  await Promise.allSettled(
    Object.entries(READERS).map(async ([name, read]) => (values[name] = await read())),
  );
  const unreadable = Object.keys(PARTS).filter(part => PARTS[part].some(name => !(name in values)));
  return { values, unreadable };
}

/** True on a first start, and once the user has given up everything that the old key encrypted. */
async function needsNewKey({ values, unreadable }) {
  if (ENCRYPTED_SLICES.some(slice => values[slice])) return false;
  if (ENCRYPTED_SLICES.every(slice => unreadable.includes(slice))) return true;
  return !(await retryRead(loadCipher).catch(noop));
}

/** Starts from what `readSavedState` found. Whatever was unreadable is lost. */
export async function restoreSavedState(saved) {
  const { owner, tokens, ...slices } = saved.values;
  if (!('session' in slices)) {
    // Drafts and unsent messages then wait for their user to sign in again.
    slices.session = { ...sessionSlice.getInitialState(), dataOwner: owner ?? null };
  }
  const dataOwner = slices.session?.dataOwner ?? null;
  const isStartingEmpty = await needsNewKey(saved);
  restoreTokens(tokens);
  if (saved.unreadable.includes('signIn')) await saveTokens(null);
  if (isStartingEmpty) await encryptedStorage.wipe(dataOwner).catch(reportStorageFailure);
  await startPersisting(omitBy(slices, isNil));
  // A wipe that was cut short when the app closed is finished now.
  if (!isStartingEmpty && owner !== dataOwner) await wipeDevice(dataOwner);
}
