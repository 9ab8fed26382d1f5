import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import unionBy from 'lodash/unionBy';
import { starterForm } from 'rules/followUps/starters.js';
import { templateSchema } from 'rules/schemas/templates.js';

function kindOf(before, after) {
  if (!before) return 'added';
  if (!after) return 'removed';
  return isEqual(omit(before, 'attention'), omit(after, 'attention')) ? null : 'edited';
}

/**
 * The questions that an update of a starter form's copy changes, as {id, text, before, after}.
 * `kind` is added, removed or edited, or null where only the attention rule changes.
 */
export function starterChanges({ starter, title, questions }) {
  // Parsing fills in the defaults, so that only real differences remain.
  const [copy, current] = [{ title, questions }, starterForm(...starter.split(' '))].map(
    form => templateSchema.parse(form).questions,
  );
  return unionBy(current, copy, 'id').flatMap(({ id, text }) => {
    const [before, after] = [copy, current].map(list => list.find(other => other.id === id));
    return isEqual(before, after) ? [] : { id, text, before, after, kind: kindOf(before, after) };
  });
}
