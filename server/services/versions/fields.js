// An edit as single fields, in which each tag and diagnosis is one, such as `tagIds:ID`: true or false.
import omit from 'lodash/omit.js';
import { GROUP_EDIT_FIELDS, GROUP_EDITS } from '../../../rules/groupEdits.js';

/** A whole list adds what it names, and removes the rest of the one in `content`. */
export function toFields(changes, content = {}) {
  const fields = omit(changes, GROUP_EDIT_FIELDS);
  for (const [list, { added, removed }] of Object.entries(GROUP_EDITS)) {
    const set = (ids, isIn) => ids?.forEach(id => (fields[`${list}:${id}`] = isIn));
    if (changes[list]) set(content[list], false);
    set(changes[list], true);
    set(changes[added], true);
    set(changes[removed], false);
  }
  return fields;
}

export function toChanges(fields) {
  const changes = {};
  for (const [field, value] of Object.entries(fields)) {
    const [list, id] = field.split(':');
    if (id) (changes[GROUP_EDITS[list][value ? 'added' : 'removed']] ??= []).push(id);
    else changes[field] = value;
  }
  return changes;
}

/** A whole list never differs: its members do. */
export function differsFrom(content, field, value) {
  const [list, id] = field.split(':');
  if (id) return content[list].includes(id) !== value;
  return !(field in GROUP_EDITS) && content[field] !== value;
}
