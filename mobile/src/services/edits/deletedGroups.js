import { t } from 'i18next';
import intersection from 'lodash/intersection';
import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import { GROUP_EDITS } from 'rules/groupEdits.js';
import { listDiagnoses } from '../../api/diagnoses';
import { listTags } from '../../api/tags';
import { toast } from '../feedback';

const LISTS = { tagIds: listTags, diagnosisIds: listDiagnoses };

/** Sends a patient's `body`. If it names a deleted tag or diagnosis, sends the rest and says so. */
export async function sendWithoutDeletedGroups(send, body) {
  try {
    return await send(body);
  } catch (error) {
    const list =
      error.code === 'not_found' && Object.keys(LISTS).find(name => error.fields?.[name]);
    if (!list) throw error;
    const existing = map(await LISTS[list](), 'id');
    const rest = { ...body };
    for (const field of [list, GROUP_EDITS[list].added]) {
      if (body[field]) rest[field] = intersection(body[field], existing);
    }
    if (isEqual(rest, body)) throw error;
    const answer = await sendWithoutDeletedGroups(send, rest);
    toast(t(`offline.leftOut.${list}`, { name: answer.name }));
    return answer;
  }
}
