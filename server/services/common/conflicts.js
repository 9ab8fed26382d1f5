// Keeps a save from undoing a change that its writer has not seen.
import isEqual from 'lodash/isEqual.js';
import { Refusal } from '../../../rules/errors/index.js';

/** `seen` holds fields as the writer last read them. One that already has its new value is no conflict. */
export function refuseUnseenChanges(current, changes, seen) {
  const isUnseen = field =>
    !isEqual(current[field], seen[field]) && !isEqual(current[field], changes[field]);
  if (Object.keys(seen).some(isUnseen)) throw new Refusal('edit_conflict', { theirs: current });
}
