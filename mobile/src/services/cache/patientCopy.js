// The device's copy of the whole patient list, kept in parts so that a change moves little data.
import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { searchMatcher } from 'rules/patientSearch.js';
import { PART_LENGTH } from 'rules/schemas/patientCopy.js';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/patientCopy';
import { queryClient, reloadSubjects } from '../../api/queryClient';
import { createSameOwnerCheck } from '../session';
import { encryptedStorage } from '../storage/encryptedStorage';
import { purgePatients } from './purge';
import { removeSavedQueries } from './savedQueries';
import { PATIENT_COPY } from './storageNames';

// {versions, isWhole}: the version of each stored part, and whether all were ever fetched.
const CONTENTS = `${PATIENT_COPY}contents`;

// Present once a part has turned out to be unreadable, until the next update.
const DAMAGED = `${PATIENT_COPY}damaged`;

// More at once would queue their decryption ahead of the user's taps.
const PARTS_AT_ONCE = 8;

const readValue = async name => (await encryptedStorage.read(name))?.value;

/** The stored contents. After damage no part has a version, so that all are fetched again. */
async function contentsToUpdate() {
  const [contents, damaged] = await Promise.allSettled([CONTENTS, DAMAGED].map(readValue));
  const isDamaged = contents.reason || damaged.reason || damaged.value;
  if (!isDamaged) return contents.value ?? { versions: {}, isWhole: false };
  const parts = (await encryptedStorage.list(PATIENT_COPY))
    .map(({ name }) => name.slice(PATIENT_COPY.length))
    .filter(part => part.length === PART_LENGTH);
  const versions = Object.fromEntries(parts.map(part => [part, null]));
  return { versions, isWhole: Boolean(contents.value?.isWhole), isDamaged: true };
}

/** Purges the patients that the stored `parts` have and the server's `rows` lack. */
async function purgeDeleted(parts, rows, isCurrent) {
  const stored = await Promise.all(parts.map(part => readValue(PATIENT_COPY + part))).catch(noop);
  if (!isCurrent()) return;
  // There is no telling who was deleted, so any saved query might hold them.
  if (!stored) return removeSavedQueries();
  const deletedIds = difference(map(compact(stored).flat(), 'id'), map(rows, 'id'));
  if (deletedIds.length > 0) await purgePatients(deletedIds);
}

/** A part that the contents list. A missing one must not pass for one without patients. */
async function readListedPart(part, isCurrent) {
  const rows = await readValue(PATIENT_COPY + part).catch(noop);
  if (rows) return rows;
  if (isCurrent()) await encryptedStorage.write(DAMAGED, true);
  throw new Error('The copy of the patient list cannot be read.');
}

async function update(isCurrent) {
  const { isDamaged, ...stored } = await contentsToUpdate();
  const { versions } = await api.getCopyVersions();
  const changed = union(Object.keys(stored.versions), Object.keys(versions))
    .filter(part => stored.versions[part] !== versions[part])
    .sort();

  for (const parts of Object.values(groupBy(changed, part => part[0]))) {
    const rows = await api.listCopyRows(parts[0], parts[parts.length - 1]);
    const fetched = groupBy(rows, ({ id }) => id.slice(0, PART_LENGTH));
    await purgeDeleted(parts, rows, isCurrent);
    for (const part of parts) {
      if (!isCurrent()) return;
      await encryptedStorage.write(PATIENT_COPY + part, fetched[part] ?? []);
      stored.versions[part] = versions[part];
      // Lets the screen draw between one part's encryption and the next.
      await new Promise(resolve => setTimeout(resolve));
    }
    // So that a first copy on poor Wi-Fi goes on from where it broke off.
    if (!stored.isWhole && isCurrent()) await encryptedStorage.write(CONTENTS, stored);
  }
  if (isCurrent()) await encryptedStorage.write(CONTENTS, { versions, isWhole: true });
  if (isDamaged) await encryptedStorage.remove(DAMAGED);
  if (changed.length > 0) reloadSubjects([SUBJECTS.patientCopy]);
}

let running = Promise.resolve();
let next = null;

/** Runs one update at a time. Calls made during one are served together by the next. */
export function updatePatientCopy() {
  next ??= running.then(() => {
    next = null;
    const isCurrent = createSameOwnerCheck();
    return isCurrent() && update(isCurrent);
  });
  // The next change or reconnection tries again.
  running = next.catch(() => {});
  return next;
}

export const PATIENT_COPY_QUERY = {
  queryKey: [SUBJECTS.patientCopy],
  staleTime: 0,
  structuralSharing: false,
  /** Null until the list has been fetched whole. Parts that are already in memory are reused. */
  async queryFn({ queryKey }) {
    const isCurrent = createSameOwnerCheck();
    const contents = await encryptedStorage.read(CONTENTS);
    if (!contents?.value.isWhole) return null;
    const known = queryClient.getQueryData(queryKey)?.parts ?? {};
    const parts = {};
    async function load([part, version]) {
      parts[part] =
        known[part]?.version === version
          ? known[part]
          : { version, rows: await readListedPart(part, isCurrent) };
    }
    for (const batch of chunk(Object.entries(contents.value.versions), PARTS_AT_ONCE)) {
      await Promise.all(batch.map(load));
    }
    const rows = Object.values(parts).flatMap(part => part.rows);
    return { parts, patients: sortBy(rows, ['sortName', 'id']), savedAt: contents.savedAt };
  },
};

/** The same filters as the server's list takes. */
export function filterPatients(patients, { q, tag, diagnosis, status }) {
  const matches = q && searchMatcher(q);
  return patients.filter(
    patient =>
      patient.status === (status ?? 'active') &&
      (!tag || patient.tagIds.includes(tag)) &&
      (!diagnosis || patient.diagnosisIds.includes(diagnosis)) &&
      (!matches || matches(patient.searchKeys)),
  );
}
