// What a saved form puts into the queue.
import difference from 'lodash/difference';
import omit from 'lodash/omit';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';
import { GROUP_EDITS, listEditedBy } from 'rules/groupEdits.js';
import { isLocalPicture } from '../storage/localPictures';

const LISTS = Object.keys(GROUP_EDITS);

/** The form's fields that an edit holds. */
export const formFieldsOf = ({ changes }) =>
  Object.keys(changes).map(name => listEditedBy(name) ?? name);

/** `values` of these `fields`, with each list as its additions to and removals from `known`. */
export function changesOf(values, fields, known) {
  const changes = omit(pick(values, fields), LISTS);
  for (const list of LISTS.filter(name => fields.includes(name))) {
    const { added, removed } = GROUP_EDITS[list];
    const additions = difference(values[list], known[list]);
    const removals = difference(known[list], values[list]);
    if (additions.length > 0) changes[added] = additions;
    if (removals.length > 0) changes[removed] = removals;
  }
  return changes;
}

/**
 * The changed fields as the writer saw them on the server. Where the form showed `refused` edits
 * instead, that is what those were based on. A picture that is still on the device has no address there.
 */
export function basisOf(changes, known, refused) {
  const seen = refused.reduceRight(
    (basis, edit) => ({ ...omit(basis, Object.keys(edit.changes)), ...edit.basedOn }),
    known,
  );
  return omitBy(pick(seen, Object.keys(changes)), (value, field) =>
    field === 'attachmentUrl' ? isLocalPicture(value) : value === undefined,
  );
}
