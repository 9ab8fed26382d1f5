// A browser has no keychain; storage private to the page's origin is the nearest thing.
export const secureStorage = window.localStorage;

/** Tabs share one sign-in, so each has to follow the others' refreshes. */
export function watchSecureStorage(key, onChange) {
  window.addEventListener('storage', event => event.key === key && onChange(event.newValue));
}

/** Only Android has a Keystore. */
export const getKeystoreFailure = () => null;
