// Remembers whom a sender saw in the audience, so that the result can say how it changed.
import difference from 'lodash/difference.js';
import { RECEIPT_STATUSES } from '../../../rules/broadcasts/receipts.js';

const NAMES_KEPT = 20;

export const deleteSnapshots = (scope, id) => scope.audienceSnapshots.destroy({ id });

/** `stage` is reviewed or scheduled: an edit that is reviewed and abandoned changes nothing. */
export async function saveSnapshot(scope, id, stage, patientIds) {
  await scope.audienceSnapshots.destroy({ id, stage });
  await scope.audienceSnapshots.create({ id, stage, patientIds });
}

export const snapshotIds = async (scope, id, stage) =>
  (await scope.audienceSnapshots.findOne({ id, stage }))?.patientIds;

export async function sentIds(scope, broadcastId) {
  const match = { broadcastId, status: RECEIPT_STATUSES };
  return scope.receipts.distinct('patientId', match);
}

/** Who joined and who left before it went out: null if nobody did, or nothing was expected. */
export async function takeAudienceChange(scope, { id, sendAt }) {
  const expected = await snapshotIds(scope, id, sendAt ? 'scheduled' : 'reviewed');
  await deleteSnapshots(scope, id);
  if (!expected) return null;
  const actual = await sentIds(scope, id);
  const [added, removed] = [difference(actual, expected), difference(expected, actual)];
  if (added.length + removed.length === 0) return null;
  return {
    expectedCount: expected.length,
    addedCount: added.length,
    removedCount: removed.length,
    addedIds: added.slice(0, NAMES_KEPT),
    removedIds: removed.slice(0, NAMES_KEPT),
  };
}

/** Clears what was reviewed and then never sent. */
export const deleteAbandonedSnapshots = scope =>
  scope.write(() =>
    scope.audienceSnapshots.destroy(
      { stage: 'reviewed' },
      {
        where: ['createdAt < :cutOff'],
        params: { cutOff: scope.localTime().minus({ days: 1 }).toUTC().toISO() },
      },
    ),
  );
