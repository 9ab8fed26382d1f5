// XChaCha20-Poly1305, with its key in the keychain or Android's encrypted preferences.
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, hexToBytes, managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { secureStorage } from './secureStorage';

const KEY = 'storageKey';
const withKey = managedNonce(xchacha20poly1305);

let loading = null;

const cipherFor = key => ({
  encrypt: bytes => withKey(key).encrypt(bytes),
  decrypt: bytes => withKey(key).decrypt(bytes),
});

/** Resolves with nothing while the device has no key. */
export const loadCipher = () =>
  (loading ??= secureStorage.getItem(KEY).then(hex => hex && cipherFor(hexToBytes(hex))));

export async function renewKey() {
  await secureStorage.setItem(KEY, bytesToHex(randomBytes(32)));
  loading = null;
}
