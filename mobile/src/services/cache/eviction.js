// Keeps the saved queries within bounds by dropping those least recently loaded.
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import { SUBJECTS } from 'rules/subjects.js';
import { encryptedStorage } from '../storage/encryptedStorage';
import { ANY_CACHE, CACHE, QUERIES, queryKeyIn } from './storageNames';

const MEGABYTE = 2 ** 20;

// Apart, so that pictures never push out a patient's file.
export const LIMITS = {
  pictures: { bytes: 40 * MEGABYTE, count: 1000 },
  others: { bytes: 30 * MEGABYTE, count: 5000 },
};

function beyond({ bytes, count }, entries) {
  let used = 0;
  return orderBy(entries, 'savedAt', 'desc').filter(
    ({ size }, index) => (used += size) > bytes || index >= count,
  );
}

export async function evictFromCache() {
  const entries = await encryptedStorage.list(ANY_CACHE);
  const [pictures, others] = partition(
    entries.filter(({ name }) => name.startsWith(QUERIES)),
    ({ name }) => queryKeyIn(name)[0] === SUBJECTS.images,
  );
  const dropped = [
    ...entries.filter(({ name }) => !name.startsWith(CACHE)),
    ...beyond(LIMITS.pictures, pictures),
    ...beyond(LIMITS.others, others),
  ];
  await Promise.all(dropped.map(({ name }) => encryptedStorage.remove(name)));
}

let bytesSinceEviction = Infinity;

/** Trims after the first save of a run, and after every two megabytes. */
export async function countSavedBytes(bytes) {
  bytesSinceEviction += bytes;
  if (bytesSinceEviction < 2 * MEGABYTE) return;
  bytesSinceEviction = 0;
  await evictFromCache();
}
