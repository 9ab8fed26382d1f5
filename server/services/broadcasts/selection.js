// The patients a broadcast is meant for. The preview, the review and the send all read this, so
// they cannot disagree. A selection is a query on `patients`, with SQL for each one's `reach`.
import { MISSED_STATUSES } from '../../../rules/broadcasts/receipts.js';
import { Refusal } from '../../../rules/errors/index.js';
import { REACH, resolveAudience } from '../audiences.js';
import { refuseUnlessOut } from './states.js';

/** Archived patients are left out altogether; those without the app will need a call. */
export const audienceSelection = ({ condition, params, soleGroup }) => ({
  soleGroup,
  join: '',
  condition: `${condition} AND patients.status = 'active'`,
  params,
  reach: REACH,
});

/** Everyone whom the first notice was meant for. Only its recipients can get the correction. */
async function correctionSelection(scope, correctsId) {
  const original = await scope.broadcasts.get(correctsId);
  refuseUnlessOut(original);
  if (original.correctionId) throw new Refusal('already_corrected');
  return {
    original,
    join: 'JOIN receipts AS earlier ON earlier.patientId = patients.id',
    condition: 'patients.studioId = :studioId AND earlier.broadcastId = :correctsId',
    params: { correctsId, missed: MISSED_STATUSES },
    reach: `CASE WHEN patients.status = 'active' AND earlier.status IN (:missed) THEN 'unlinked'
      ELSE ${REACH} END`,
  };
}

export const selectionFor = async (scope, { audience, correctsId }) =>
  correctsId
    ? correctionSelection(scope, correctsId)
    : audienceSelection(await resolveAudience(scope, audience));

/** The query for those of a selection who will get the notice. */
export const recipientsOf = ({ join, condition, params, reach }) => ({
  join,
  where: [condition, `${reach} = 'reachable'`],
  params,
});

export async function recipientIdsOf(scope, selection) {
  const rows = await scope.patients.select({ ...recipientsOf(selection), columns: 'patients.id' });
  if (rows.length === 0) throw new Refusal('empty_audience', { field: 'audience' });
  return rows.map(({ id }) => id);
}

export async function countSelection(scope, { join, condition, params, reach }) {
  const rows = await scope.patients.select({
    columns: `${reach} AS reach, COUNT(*) AS total`,
    join,
    where: [condition],
    params,
    groupBy: 'reach',
  });
  const counts = Object.fromEntries(rows.map(row => [row.reach, row.total]));
  return { reachable: 0, archived: 0, unlinked: 0, ...counts };
}
