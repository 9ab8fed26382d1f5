// Writes the audit trail. An entry says who, what, whose file and when, and holds none of its content.
import { randomUUID } from 'node:crypto';

let lastMillis = 0;
let serial = 0;

const hex = (number, length) => number.toString(16).padStart(length, '0');

/** A version 7 UUID, which sorts by time. The serial keeps one millisecond's entries in order. */
function idAt(millis) {
  serial = millis === lastMillis ? (serial + 1) % 0x1000 : 0;
  lastMillis = millis;
  const time = hex(millis, 12);
  return `${time.slice(0, 8)}-${time.slice(8)}-7${hex(serial, 3)}${randomUUID().slice(18)}`;
}

/** An entry by the scope's member, about no file yet. */
export function newEntry(scope, { action, part = null }) {
  return {
    id: idAt(scope.runtime.clock()),
    at: scope.now(),
    userId: scope.user.id,
    userName: scope.user.displayName,
    action,
    part,
    fileId: null,
    fileCount: 0,
  };
}

/** Adds patients to an entry about many, storing the entry with the first of them. */
export async function addFilesToEntry(scope, entry, patientIds) {
  if (patientIds.length === 0) return;
  const { id } = entry;
  if (!(await scope.auditEntries.findOne({ id }))) await scope.auditEntries.create(entry);
  await scope.auditEntries.update(
    { id },
    {},
    { set: { fileCount: 'fileCount + :added' }, params: { added: patientIds.length } },
  );
  await scope.auditFiles.createMany(patientIds.toSorted().map(fileId => ({ entryId: id, fileId })));
}

/** One entry for one action, however many files it touched. */
export function addAuditEntry(scope, rule, patientIds) {
  const entry = newEntry(scope, rule);
  return patientIds.length === 1
    ? scope.auditEntries.create({ ...entry, fileId: patientIds[0], fileCount: 1 })
    : addFilesToEntry(scope, entry, patientIds);
}
