// A patient's tags and diagnoses are edited by additions and removals, so that two people's both hold.
import union from 'lodash/union.js';
import without from 'lodash/without.js';

export const GROUP_EDITS = {
  tagIds: { added: 'addTagIds', removed: 'removeTagIds' },
  diagnosisIds: { added: 'addDiagnosisIds', removed: 'removeDiagnosisIds' },
};

export const GROUP_EDIT_FIELDS = Object.values(GROUP_EDITS).flatMap(Object.values);

/** Which of the two lists a field such as addTagIds edits, if any. */
export const listEditedBy = field =>
  Object.keys(GROUP_EDITS).find(list => Object.values(GROUP_EDITS[list]).includes(field));

function listAfter(list, patient, changes) {
  const { added, removed } = GROUP_EDITS[list];
  return without(
    union(changes[list] ?? patient[list], changes[added]),
    ...(changes[removed] ?? []),
  );
}

export const listsAfter = (patient, changes) => ({
  tagIds: listAfter('tagIds', patient, changes),
  diagnosisIds: listAfter('diagnosisIds', patient, changes),
});
