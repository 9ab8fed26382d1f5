// AES-GCM, with a key that the browser will use but never hand over.
import { concatBytes, randomBytes } from '@noble/ciphers/utils.js';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const KEY = 'storageKey';
const NONCE_BYTES = 12;

// This is IndexedDB, which keeps a CryptoKey as it is.
const keys = createAsyncStorage('keys');

const run = async (operation, iv, key, bytes) =>
  new Uint8Array(await crypto.subtle[operation]({ name: 'AES-GCM', iv }, key, bytes));

const cipherFor = key => ({
  async encrypt(bytes) {
    const nonce = randomBytes(NONCE_BYTES);
    return concatBytes(nonce, await run('encrypt', nonce, key, bytes));
  },
  decrypt: bytes =>
    run('decrypt', bytes.subarray(0, NONCE_BYTES), key, bytes.subarray(NONCE_BYTES)),
});

/** Resolves with nothing while there is no key. Read each time, as another tab may renew it. */
export const loadCipher = () => keys.getItem(KEY).then(key => key && cipherFor(key));

export async function renewKey() {
  const uses = ['encrypt', 'decrypt'];
  await keys.setItem(
    KEY,
    await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, uses),
  );
}
