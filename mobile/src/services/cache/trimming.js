// Keeps the saved queries within bounds by dropping those least recently loaded.
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import { sealedStorage } from '../sealedStorage';
import { ANY_CACHE, CACHE, QUERIES, queryKeyIn } from './names';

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

export async function trimCache() {
  const entries = await sealedStorage.list(ANY_CACHE);
  const [pictures, others] = partition(
    entries.filter(({ name }) => name.startsWith(QUERIES)),
    ({ name }) => queryKeyIn(name)[0] === 'images',
  );
  const dropped = [
    ...entries.filter(({ name }) => !name.startsWith(CACHE)),
    ...beyond(LIMITS.pictures, pictures),
    ...beyond(LIMITS.others, others),
  ];
  await Promise.all(dropped.map(({ name }) => sealedStorage.remove(name)));
}

let bytesSinceTrim = Infinity;

/** Trims after the first save of a run, and after every two megabytes. */
export async function noteSaved(bytes) {
  bytesSinceTrim += bytes;
  if (bytesSinceTrim < 2 * MEGABYTE) return;
  bytesSinceTrim = 0;
  await trimCache();
}
