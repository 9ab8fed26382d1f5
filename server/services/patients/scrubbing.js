// Leaves no bytes of deleted patients in the embedded database's files. MySQL's are its operator's.

const QUIET_HOUR = 3;

const scrubberOf = scope => scope.runtime.database.scrubber;

export const emptyLogAfterCommit = scope => scope.afterCommit(() => scrubberOf(scope)?.emptyLog());

export const retryEmptyingLog = async scope => scrubberOf(scope)?.retryLog();

/** Writes wait while the file is rewritten, so it is done at night, and only after a deletion. */
export async function vacuumAtNight(scope) {
  if (scope.localTime().hour !== QUIET_HOUR || !(await scope.tombstones.findOne({}))) return;
  await scrubberOf(scope)?.vacuum();
}
