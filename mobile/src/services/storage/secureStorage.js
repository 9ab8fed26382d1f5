// The iOS keychain and Android's encrypted preferences. If Android's Keystore fails, the library
// silently uses plain preferences, which look empty. Every read and write then rejects instead.
import noop from 'lodash/noop';
import { NativeModules, Platform } from 'react-native';
import EncryptedStorage from 'react-native-encrypted-storage';
import { v4 as uuid } from 'uuid';

const hasKeystore = Platform.OS === 'android';

let check = null;
let hasFailed = false;

async function checkKeystore() {
  // A new name each time, so that one left by an interrupted check proves nothing.
  const probe = `probe ${uuid()}`;
  // On a full disk both calls reject, but still change the preferences in memory.
  await EncryptedStorage.setItem(probe, probe).catch(noop);
  hasFailed = await NativeModules.KeystoreCheck.isStoredPlainly(probe);
  await EncryptedStorage.removeItem(probe).catch(noop);
  if (hasFailed) throw new Error('The Keystore has failed.');
}

// The library chooses its preferences once, so one check holds until a restart.
const ifEncrypted =
  call =>
  async (...args) => {
    if (hasKeystore) await (check ??= checkKeystore());
    return call(...args);
  };

export const secureStorage = {
  getItem: ifEncrypted(key => EncryptedStorage.getItem(key)),
  setItem: ifEncrypted((key, value) => EncryptedStorage.setItem(key, value)),
  removeItem: ifEncrypted(key => EncryptedStorage.removeItem(key)),
};

/** Null, or {retry}, which restarts the app, once a read has shown that the Keystore has failed. */
export const getKeystoreFailure = () =>
  hasFailed ? { retry: () => NativeModules.KeystoreCheck.restart() } : null;

/** Nothing else on a phone writes to it. */
export function watchSecureStorage() {}
