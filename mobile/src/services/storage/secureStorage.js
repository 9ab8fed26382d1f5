// The iOS keychain and Android's encrypted preferences.
export { default as secureStorage } from 'react-native-encrypted-storage';

/** Nothing else on a phone writes to it. */
export function watchSecureStorage() {}
