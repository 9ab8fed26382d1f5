// redux-persist's storage. Each slice is stored apart, so that typing a draft rewrites only the
// drafts, and encrypted unless it is known to say nothing about patients.
import { deviceStorage } from '../services/deviceStorage';
import { sealedStorage } from '../services/sealedStorage';

const PLAIN_SLICES = ['_persist', 'session', 'settings'];

export const storedNameOf = slice => `store/${slice}`;

const plainStorage = {
  read: async name => ({ value: JSON.parse(await deviceStorage.getItem(name)) }),
  write: (name, value) => deviceStorage.setItem(name, JSON.stringify(value)),
};

const storageOf = slice => (PLAIN_SLICES.includes(slice) ? plainStorage : sealedStorage);

export function createSliceStorage(slices) {
  const latest = {};
  const writes = {};
  const unreadable = new Set();

  async function read(slice) {
    const stored = await storageOf(slice)
      .read(storedNameOf(slice))
      .catch(() => void unreadable.add(slice));
    latest[slice] = stored?.value;
    return [slice, stored?.value];
  }

  function write(slice, value) {
    if (latest[slice] === value) return;
    latest[slice] = value;
    // The empty state that stands in for a slice that could not be read must not replace it.
    if (unreadable.delete(slice)) return;
    // Of the values that pile up behind a slow write, only the last is worth writing.
    const writeLatest = () =>
      latest[slice] === value && storageOf(slice).write(storedNameOf(slice), value);
    writes[slice] = Promise.resolve(writes[slice]).then(writeLatest, writeLatest);
  }

  async function allWritten() {
    const awaited = Object.values(writes);
    await Promise.all(awaited);
    if (Object.values(writes).some(pending => !awaited.includes(pending))) await allWritten();
  }

  return {
    async getItem() {
      const entries = await Promise.all(['_persist', ...slices].map(read));
      return Object.fromEntries(entries.filter(([, value]) => value != null));
    },
    setItem(_key, state) {
      Object.entries(state).forEach(([slice, value]) => write(slice, value));
      return allWritten();
    },
  };
}
