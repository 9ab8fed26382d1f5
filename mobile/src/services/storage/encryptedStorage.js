// Everything about patients that the device keeps. Values are encrypted; their names are not,
// so a name holds only ids. Each value is a head, {pieces, size, savedAt}, and its pieces.
import attempt from 'lodash/attempt';
import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import isError from 'lodash/isError';
import noop from 'lodash/noop';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import zipObject from 'lodash/zipObject';
import { renewKey } from './cipher';
import { bulkStorage } from './deviceStorage';
import { decryptValue, encryptValue } from './encryptedPieces';
import { retryRead } from './retryRead';

const OWNER = 'owner';
const HEAD = 'head ';
// Android's SQLite takes 999 values a statement.
const KEYS_PER_CALL = 500;

const pieceKeys = (name, count) => range(count).map(index => `${index} ${name}`);
const nameIn = key => key.slice(key.indexOf(' ') + 1);
const readHead = async name => JSON.parse(await bulkStorage.getItem(HEAD + name));
const inBatches = (keys, call) => Promise.all(chunk(keys, KEYS_PER_CALL).map(call));
const removeKeys = keys => inBatches(keys, batch => bulkStorage.removeMany(batch));

async function readKeys(keys) {
  const found = Object.assign({}, ...(await inBatches(keys, batch => bulkStorage.getMany(batch))));
  return keys.map(key => found[key]);
}

/** The keys of a value's pieces. A head that cannot be read must not make the value permanent. */
const storedPieceKeys = name =>
  readHead(name).then(
    head => pieceKeys(name, head?.pieces ?? 0),
    async () =>
      (await bulkStorage.getAllKeys()).filter(key => nameIn(key) === name && key !== HEAD + name),
  );

async function readValue(name) {
  const head = await readHead(name);
  if (!head) return null;
  const value = await decryptValue(await readKeys(pieceKeys(name, head.pieces)));
  return { value, savedAt: head.savedAt };
}

const pendingWork = new Map();
let wiping = null;

/** Work on one name happens in the order it was asked for, and after any wipe asked for earlier. */
function runInOrder(name, work) {
  const result = Promise.all([wiping, pendingWork.get(name)]).then(work);
  const settled = result
    .catch(noop)
    .then(() => pendingWork.get(name) === settled && pendingWork.delete(name));
  pendingWork.set(name, settled);
  return result;
}

export const encryptedStorage = {
  /** Resolves with {value, savedAt}, or null if there is none. Rejects if it cannot be read. */
  read: name => runInOrder(name, () => retryRead(() => readValue(name))),

  /** All or nothing. Resolves with the bytes used. */
  write: (name, value, savedAt = Date.now()) =>
    runInOrder(name, async () => {
      const [pieces, oldKeys] = await Promise.all([encryptValue(value), storedPieceKeys(name)]);
      const keys = pieceKeys(name, pieces.length);
      const head = { pieces: pieces.length, size: sumBy(pieces, 'length'), savedAt };
      await bulkStorage.setMany({
        [HEAD + name]: JSON.stringify(head),
        ...zipObject(keys, pieces),
      });
      await removeKeys(difference(oldKeys, keys));
      return head.size;
    }),

  /** Gives an unchanged value a new time. Resolves with whether the value is there. */
  touch: (name, savedAt) =>
    runInOrder(name, async () => {
      const head = await readHead(name);
      if (head) await bulkStorage.setItem(HEAD + name, JSON.stringify({ ...head, savedAt }));
      return Boolean(head);
    }),

  remove: name =>
    runInOrder(name, async () => removeKeys([HEAD + name, ...(await storedPieceKeys(name))])),

  /** {name, size, savedAt} of the values whose name starts with `prefix`. */
  async list(prefix) {
    await Promise.all([wiping, ...pendingWork.values()]);
    const keys = (await bulkStorage.getAllKeys()).filter(key => key.startsWith(HEAD + prefix));
    const heads = await readKeys(keys);
    return keys.map((key, index) => {
      const head = attempt(JSON.parse, heads[index]);
      return { name: nameIn(key), ...(isError(head) ? { size: 0, savedAt: 0 } : head) };
    });
  },

  /** The `owner` of the last wipe that finished, or undefined before the first. */
  async readOwner() {
    const owner = await retryRead(() => bulkStorage.getItem(OWNER));
    return owner === 'null' ? null : (owner ?? undefined);
  },

  /** Empties it for `owner`. If nothing is kept, a new key makes remnants on disk unreadable. */
  wipe(owner, keptNames = []) {
    const wiped = Promise.all([wiping, ...pendingWork.values()]).then(async () => {
      if (keptNames.length === 0) {
        await bulkStorage.clear();
        await renewKey();
      } else {
        const keys = await bulkStorage.getAllKeys();
        await removeKeys(keys.filter(key => !keptNames.includes(nameIn(key))));
      }
      await bulkStorage.setItem(OWNER, String(owner));
    });
    wiping = wiped.catch(noop);
    return wiped;
  },
};
