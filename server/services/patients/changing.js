import { renewCopyVersions } from '../patientCopy.js';
import { moveInCounts, placesInCounts } from './counts.js';

/**
 * Runs `change`, inside a write, and keeps the stored counts and the versions of the phones' list
 * true. Whatever adds, edits, links or deletes patients goes through here.
 */
export async function changePatients(scope, patientIds, change) {
  const before = await placesInCounts(scope, patientIds);
  const result = await change();
  await moveInCounts(scope, before, await placesInCounts(scope, patientIds));
  await renewCopyVersions(scope, patientIds);
  return result;
}
