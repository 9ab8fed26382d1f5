// XChaCha20-Poly1305, with its key in the keychain or Android's encrypted preferences.
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, hexToBytes, managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { secureStorage } from './secureStorage';

const KEY = 'storageKey';
const withKey = managedNonce(xchacha20poly1305);

let cipher = null;

const cipherFor = key => ({
  encrypt: bytes => withKey(key).encrypt(bytes),
  decrypt: bytes => withKey(key).decrypt(bytes),
});

/** Resolves with nothing while the device has no key. A failed read is not remembered. */
export async function loadCipher() {
  const hex = !cipher && (await secureStorage.getItem(KEY));
  // `renewKey` may have set a newer one meanwhile.
  if (hex) cipher ??= cipherFor(hexToBytes(hex));
  return cipher;
}

export async function renewKey() {
  const key = randomBytes(32);
  await secureStorage.setItem(KEY, bytesToHex(key));
  cipher = cipherFor(key);
}
