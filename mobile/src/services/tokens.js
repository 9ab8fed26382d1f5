import { secureStorage, watchSecureStorage } from './secureStorage';

const KEY = 'tokens';

let tokens = null;

const adopt = stored => {
  tokens = JSON.parse(stored ?? null);
};

export const getTokens = () => tokens;

export async function restoreTokens() {
  adopt(await secureStorage.getItem(KEY));
  watchSecureStorage(KEY, adopt);
}

/** Null forgets them. */
export async function saveTokens(fresh) {
  tokens = fresh;
  await secureStorage.setItem(KEY, JSON.stringify(fresh));
}
