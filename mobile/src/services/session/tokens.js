import { reportStorageFailure } from '../../store';
import { retryRead } from '../storage/retryRead';
import { secureStorage, watchSecureStorage } from '../storage/secureStorage';

const KEY = 'tokens';

let tokens = null;

export const getTokens = () => tokens;

/** Rejects if they cannot be read. */
export const readTokens = () =>
  retryRead(async () => JSON.parse((await secureStorage.getItem(KEY)) ?? null));

/** Starts with the tokens that were read, and follows those that another tab saves. */
export function restoreTokens(saved) {
  tokens = saved ?? null;
  watchSecureStorage(KEY, stored => (tokens = JSON.parse(stored)));
}

/** Null removes them. If the device cannot store them, they last while the app runs. */
export async function saveTokens(fresh) {
  tokens = fresh;
  try {
    await secureStorage.setItem(KEY, JSON.stringify(fresh));
  } catch {
    reportStorageFailure();
  }
}
