// The device's copy of the whole patient list, kept in parts so that a change moves little data.
import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { searchMatcher } from 'rules/patientSearch.js';
import { PART_LENGTH } from 'rules/schemas/patientCopy.js';
import * as api from '../../api/patientCopy';
import { queryClient, reloadSubjects } from '../../api/queryClient';
import { sealedStorage } from '../sealedStorage';
import { watchOwner } from '../session';
import { forgetPatients } from './forgetting';
import { PATIENT_COPY } from './names';

// {versions, isWhole}: the version of each stored part, and whether all were ever fetched.
const CONTENTS = `${PATIENT_COPY}contents`;

// More at once would queue their decryption ahead of the user's taps.
const PARTS_AT_ONCE = 8;

const readPart = async part => (await sealedStorage.read(PATIENT_COPY + part))?.value ?? [];
const idsOf = rows => rows.map(({ id }) => id);

async function update(isCurrent) {
  const stored = (await sealedStorage.read(CONTENTS))?.value ?? { versions: {}, isWhole: false };
  const { versions } = await api.getCopyVersions();
  const changed = union(Object.keys(stored.versions), Object.keys(versions))
    .filter(part => stored.versions[part] !== versions[part])
    .sort();

  for (const neighbours of Object.values(groupBy(changed, part => part[0]))) {
    const rows = await api.listCopyRows(neighbours[0], neighbours[neighbours.length - 1]);
    const fetched = groupBy(rows, ({ id }) => id.slice(0, PART_LENGTH));
    const before = (await Promise.all(neighbours.map(readPart))).flat();
    const deletedIds = difference(idsOf(before), idsOf(rows));
    if (deletedIds.length > 0 && isCurrent()) await forgetPatients(deletedIds);
    for (const part of neighbours) {
      if (!isCurrent()) return;
      await sealedStorage.write(PATIENT_COPY + part, fetched[part] ?? []);
      stored.versions[part] = versions[part];
      // A frame for the screens between one part's encryption and the next.
      await new Promise(resolve => setTimeout(resolve));
    }
    // So that a first copy on poor Wi-Fi goes on from where it broke off.
    if (!stored.isWhole && isCurrent()) await sealedStorage.write(CONTENTS, stored);
  }
  if (isCurrent()) await sealedStorage.write(CONTENTS, { versions, isWhole: true });
  if (changed.length > 0) reloadSubjects(['patientCopy']);
}

let running = Promise.resolve();
let next = null;

/** Calls made while one is under way share the one after it. */
export function updatePatientCopy() {
  next ??= running.then(() => {
    next = null;
    const isCurrent = watchOwner();
    return isCurrent() && update(isCurrent);
  });
  // The next change or reconnection tries again.
  running = next.catch(() => {});
  return next;
}

export const PATIENT_COPY_QUERY = {
  queryKey: ['patientCopy'],
  staleTime: 0,
  structuralSharing: false,
  /** Null until the list has been fetched whole. Parts that are already in memory are reused. */
  async queryFn({ queryKey }) {
    const contents = await sealedStorage.read(CONTENTS);
    if (!contents?.value.isWhole) return null;
    const known = queryClient.getQueryData(queryKey)?.parts ?? {};
    const parts = {};
    async function load([part, version]) {
      parts[part] =
        known[part]?.version === version ? known[part] : { version, rows: await readPart(part) };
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
