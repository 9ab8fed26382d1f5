// Every change to a receipt passes through here, which keeps the broadcast's counts true.
import groupBy from 'lodash/groupBy.js';
import { hasComeTo, RECEIPT_STATUSES, tally } from '../../../rules/broadcasts/receipts.js';
import { Refusal } from '../../../rules/errors/index.js';
import { reportProgress } from './progress.js';

/** Makes the same change to some of one broadcast's receipts. */
export async function changeReceipts(scope, broadcastId, receipts, changes) {
  const add = tally(
    receipts.flatMap(receipt => [
      [receipt, -1],
      [{ ...receipt, ...changes }, 1],
    ]),
  );
  const patientId = receipts.map(receipt => receipt.patientId);
  await scope.receipts.update({ broadcastId, patientId }, changes);
  await scope.broadcasts.update({ id: broadcastId }, {}, { add });
  reportProgress(scope, broadcastId);
}

/**
 * Moves patients' statuses forward, through any steps that they skip, and returns a Map of each
 * recipient's status. A withdrawn notice's stand still: opening the withdrawal is not reading it.
 */
export async function advanceReceipts(scope, broadcastId, patientIds, status) {
  const receipts = await scope.receipts.findAll(
    { broadcastId, patientId: patientIds },
    {
      columns: 'patientId, status, toldAt, withdrawnAt',
      join: 'JOIN broadcasts ON broadcasts.id = receipts.broadcastId',
    },
  );
  const statuses = new Map();
  for (const [from, alike] of Object.entries(groupBy(receipts, 'status'))) {
    if (!RECEIPT_STATUSES.includes(from)) continue;
    const steps = RECEIPT_STATUSES.filter(
      step => hasComeTo(status, step) && !hasComeTo(from, step),
    );
    const moves = steps.length > 0 && !alike[0].withdrawnAt;
    if (moves) {
      const times = Object.fromEntries(steps.map(step => [`${step}At`, scope.now()]));
      await changeReceipts(scope, broadcastId, alike, { status, ...times });
    }
    alike.forEach(({ patientId }) => statuses.set(patientId, moves ? status : from));
  }
  return statuses;
}

/** A patient can answer only a notice of their own, and by answering shows that they read it. */
export const acceptAnswerTo = (scope, broadcastId) =>
  scope.write(async () => {
    const statuses = await advanceReceipts(scope, broadcastId, [scope.patient.id], 'read');
    if (statuses.size === 0) throw new Refusal('not_found', { field: 'broadcastId' });
  });

/** Before a patient is deleted with their receipts, so that counts and lists go on agreeing. */
export async function uncountReceiptsOf(scope, patientId) {
  const receipts = await scope.receipts.findAll({ patientId });
  for (const alike of Object.values(groupBy(receipts, row => row.status + Boolean(row.toldAt)))) {
    const id = alike.map(({ broadcastId }) => broadcastId);
    await scope.broadcasts.update({ id }, {}, { add: tally([[alike[0], -1]]) });
  }
  scope.changed(['broadcasts', 'recipients']);
}
