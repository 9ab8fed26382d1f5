// Brings a clinic's patient list in. Each slice is one write that checks for itself who is already
// there, so other writes get their turn, and an import that is cut off or repeated doubles nobody.
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { matchKey } from '../../../rules/text.js';
import { addFilesToEntry, newEntry } from '../audit/entries.js';
import { findOrCreateDiagnosis } from '../diagnoses.js';
import { idCounter } from '../common/ids.js';
import { insertPatients } from '../patients/editing.js';
import { namedAnyOf } from '../patients/search.js';
import { withYield } from '../common/slices.js';
import { createTag } from '../tags.js';
import { readInChildProcess } from './childProcess.js';
import { DuplicateIndex } from './DuplicateIndex.js';

/** The studio's patients, archived ones too, who may be one of these. */
async function indexCandidates(scope, rows) {
  const columns = 'id, name, birthDate, idNumber, status, linkedPatientUserId';
  const named = namedAnyOf(uniq(rows.map(({ name }) => name)));
  const idNumber = rows.map(row => row.idNumber).filter(Boolean);
  const birthDate = uniq(rows.map(row => row.birthDate));
  return new DuplicateIndex([
    ...(await scope.patients.findAll({ idNumber }, { columns })),
    ...(await scope.patients.findAll(
      { birthDate },
      { columns, where: [named.condition], params: named.params },
    )),
  ]);
}

/** Splits a slice into new patients and duplicates, and adds the new ones to `inFile`. */
async function splitDuplicates(scope, rows, inFile) {
  const inStudio = await indexCandidates(scope, rows);
  const fresh = [];
  const duplicates = [];
  for (const patient of rows) {
    const match = inFile.find(patient) ?? inStudio.find(patient);
    if (match) {
      const { row, name, sex, birthDate, phone } = patient;
      const { person, reason } = match;
      const sameAs = person.row
        ? { sameAsRow: person.row }
        : {
            patientId: person.id,
            isArchived: person.status === 'archived',
            isLinked: Boolean(person.linkedPatientUserId),
          };
      duplicates.push({ row, name, sex, birthDate, phone, reason, ...sameAs });
    } else {
      inFile.add(patient);
      fresh.push(patient);
    }
  }
  return { fresh, duplicates };
}

const FIND_OR_CREATE = {
  tags: async (scope, name) =>
    (await scope.tags.findOne({ nameKey: matchKey(name) })) ?? createTag(scope, { name }),
  diagnoses: (scope, label) => findOrCreateDiagnosis(scope, { label }),
};

/** Returns the function from a row to the ids of its tags or diagnoses, having made the new ones. */
async function idsOfLabels(scope, rows, field) {
  const ids = new Map();
  for (const label of uniq(rows.flatMap(row => row[field]))) {
    ids.set(label, (await FIND_OR_CREATE[field](scope, label)).id);
  }
  return row => uniq(row[field].map(label => ids.get(label)));
}

async function create(scope, rows, auditEntry) {
  if (rows.length === 0) return;
  // A new id prefix for each slice spreads the patients over the parts of the offline list.
  const nextId = idCounter();
  const tagIdsOf = await idsOfLabels(scope, rows, 'tags');
  const diagnosisIdsOf = await idsOfLabels(scope, rows, 'diagnoses');
  const patients = await insertPatients(
    scope,
    rows.map(row => ({
      ...row,
      id: nextId(),
      tagIds: tagIdsOf(row),
      diagnosisIds: diagnosisIdsOf(row),
    })),
  );
  patients.forEach(({ id, inviteCode }, index) => Object.assign(rows[index], { id, inviteCode }));
  await addFilesToEntry(
    scope,
    auditEntry,
    patients.map(({ id }) => id),
  );
}

/** With `dryRun` the answer is the same but for ids and invite codes, and nothing is saved. */
export async function importPatients(scope, bytes, { dryRun, language }) {
  const { slices, ...list } = await readInChildProcess(bytes, { today: scope.today(), language });
  const auditEntry = newEntry(scope, { action: 'imported' });
  const inFile = new DuplicateIndex();
  const created = [];
  const duplicates = [];

  async function save(rows) {
    const sorted = await splitDuplicates(scope, rows, inFile);
    await create(scope, sorted.fresh, auditEntry);
    return sorted;
  }

  try {
    for (const slice of slices) {
      const rows = JSON.parse(slice);
      const sorted = await withYield(scope, () =>
        dryRun ? splitDuplicates(scope, rows, inFile) : scope.write(() => save(rows)),
      );
      created.push(...sorted.fresh);
      duplicates.push(...sorted.duplicates);
    }
  } finally {
    if (!dryRun && created.length > 0) scope.changed(['patients']);
  }
  return { created: sortBy(created, 'row'), duplicates: sortBy(duplicates, 'row'), ...list };
}
