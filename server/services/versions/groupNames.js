// What tags and diagnoses are called, in both languages, for a version to keep.
import uniq from 'lodash/uniq.js';
import { diagnosisName } from '../../../rules/diagnosisTerms.js';
import { GROUP_EDITS } from '../../../rules/groupEdits.js';
import { GROUPS } from '../patients/groups.js';

export const nameOfGroup = (type, row) =>
  type === 'tag'
    ? { en: row.name, zh: row.name }
    : { en: diagnosisName(row, 'en'), zh: diagnosisName(row, 'zh') };

/** The present names, by id, of the groups that these contents and changes mention. */
export async function presentGroupNames(scope, parts) {
  const names = {};
  for (const [type, { field, table }] of Object.entries(GROUPS)) {
    const lists = [field, ...Object.values(GROUP_EDITS[field])];
    const id = uniq(parts.flatMap(part => lists.flatMap(list => part[list] ?? [])));
    if (id.length === 0) continue;
    for (const row of await scope[table].findAll({ id })) names[row.id] = nameOfGroup(type, row);
  }
  return names;
}
