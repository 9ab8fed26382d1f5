// redux-persist's storage. Each slice is stored apart, so that typing a draft rewrites only the
// drafts, and encrypted unless it is known to say nothing about patients.
import { deviceStorage } from './deviceStorage';
import { encryptedStorage } from './encryptedStorage';
import { retryRead } from './retryRead';

export const ENCRYPTED_SLICES = ['edits', 'outbox', 'drafts'];
export const PLAIN_SLICES = ['session', 'settings'];
export const STORED_SLICES = [...PLAIN_SLICES, ...ENCRYPTED_SLICES];

export const storedNameOf = slice => `store/${slice}`;

const plainStorage = {
  read: name => retryRead(async () => ({ value: JSON.parse(await deviceStorage.getItem(name)) })),
  write: (name, value) => deviceStorage.setItem(name, JSON.stringify(value)),
};

const storageOf = slice =>
  ['_persist', ...PLAIN_SLICES].includes(slice) ? plainStorage : encryptedStorage;

/** Resolves with nothing if the slice was never stored, and rejects if it cannot be read. */
export const readSlice = async slice => (await storageOf(slice).read(storedNameOf(slice)))?.value;

/** `slices` is the state to start from. */
export function createSliceStorage(slices) {
  const latest = { ...slices };
  const writes = {};

  function write(slice, value) {
    if (latest[slice] === value) return;
    latest[slice] = value;
    async function writeIfLatest() {
      // Of the values that pile up behind a slow write, only the last is worth writing.
      if (latest[slice] !== value) return;
      try {
        await storageOf(slice).write(storedNameOf(slice), value);
      } catch (error) {
        // So that the next change to any slice tries this one again.
        if (latest[slice] === value) delete latest[slice];
        throw error;
      }
    }
    writes[slice] = Promise.resolve(writes[slice]).then(writeIfLatest, writeIfLatest);
  }

  async function allWritten() {
    const awaited = Object.values(writes);
    await Promise.all(awaited);
    if (Object.values(writes).some(pending => !awaited.includes(pending))) await allWritten();
  }

  return {
    getItem: async () => slices,
    setItem(_key, state) {
      Object.entries(state).forEach(([slice, value]) => write(slice, value));
      return allWritten();
    },
  };
}
