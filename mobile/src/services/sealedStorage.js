// Everything about patients that the device keeps. Values are encrypted; their names are not,
// so a name holds only ids. Each value is a head, {pieces, size, savedAt}, and its pieces.
import chunk from 'lodash/chunk';
import noop from 'lodash/noop';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import zipObject from 'lodash/zipObject';
import { loadCipher, renewKey } from './cipher';
import { bulkStorage } from './deviceStorage';
import { seal, unseal } from './sealedPieces';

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

const turns = new Map();
let wiping = null;

/** Work on one name happens in the order it was asked for, and after any wipe asked for earlier. */
function inTurn(name, work) {
  const result = Promise.all([wiping, turns.get(name)]).then(work);
  const turn = result.catch(noop).then(() => turns.get(name) === turn && turns.delete(name));
  turns.set(name, turn);
  return result;
}

export const sealedStorage = {
  /** Resolves with {value, savedAt}, or null. */
  read: name =>
    inTurn(name, async () => {
      const head = await readHead(name);
      if (!head) return null;
      const value = await unseal(await readKeys(pieceKeys(name, head.pieces)));
      return { value, savedAt: head.savedAt };
    }),

  /** All or nothing. Resolves with the bytes used. */
  write: (name, value, savedAt = Date.now()) =>
    inTurn(name, async () => {
      const [pieces, before] = await Promise.all([seal(value), readHead(name)]);
      const head = { pieces: pieces.length, size: sumBy(pieces, 'length'), savedAt };
      await bulkStorage.setMany({
        [HEAD + name]: JSON.stringify(head),
        ...zipObject(pieceKeys(name, pieces.length), pieces),
      });
      await removeKeys(pieceKeys(name, before?.pieces ?? 0).slice(pieces.length));
      return head.size;
    }),

  /** Gives an unchanged value a new time. Resolves with whether the value is there. */
  touch: (name, savedAt) =>
    inTurn(name, async () => {
      const head = await readHead(name);
      if (head) await bulkStorage.setItem(HEAD + name, JSON.stringify({ ...head, savedAt }));
      return Boolean(head);
    }),

  remove: name =>
    inTurn(name, async () => {
      const head = await readHead(name);
      if (head) await removeKeys([HEAD + name, ...pieceKeys(name, head.pieces)]);
    }),

  /** {name, size, savedAt} of the values whose name starts so. */
  async list(prefix) {
    await Promise.all([wiping, ...turns.values()]);
    const keys = (await bulkStorage.getAllKeys()).filter(key => key.startsWith(HEAD + prefix));
    const heads = await readKeys(keys);
    return keys.map((key, index) => ({ name: nameIn(key), ...JSON.parse(heads[index]) }));
  },

  /** Comes before any other call. Without a key, as on a first start, nothing stored is of use. */
  async open() {
    if (!(await loadCipher())) await sealedStorage.wipe(null);
  },

  belongsTo: async owner => (await bulkStorage.getItem(OWNER)) === String(owner),

  /** Empties it for `owner`. With nothing to keep the key goes too, which voids any remnant on disk. */
  wipe(owner, keptNames = []) {
    const wiped = Promise.all([wiping, ...turns.values()]).then(async () => {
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
