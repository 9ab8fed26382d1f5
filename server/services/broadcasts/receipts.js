// Every change to a receipt passes through here, which keeps the broadcast's counts true.
import groupBy from 'lodash/groupBy.js';
import { hasComeTo, RECEIPT_STATUSES, tally } from '../../../rules/broadcasts/receipts.js';
import { Refusal } from '../../../rules/errors/index.js';
import { reportProgress } from './progress.js';

export async function changeReceipt(scope, receipt, changes) {
  const { broadcastId, patientId } = receipt;
  const add = tally([
    [receipt, -1],
    [{ ...receipt, ...changes }, 1],
  ]);
  await scope.receipts.update({ broadcastId, patientId }, changes);
  await scope.broadcasts.update({ id: broadcastId }, {}, { add });
  reportProgress(scope, broadcastId);
}

/**
 * Moves the calling patient's status forward, through any steps that it skips. It stands still
 * once the notice is withdrawn: opening the withdrawal is not reading the notice.
 */
const advance = (scope, broadcastId, status, field) =>
  scope.write(async () => {
    const receipt = await scope.receipts.findOne(
      { broadcastId, status: RECEIPT_STATUSES },
      {
        columns: 'broadcastId, patientId, status, toldAt, withdrawnAt',
        join: 'JOIN broadcasts ON broadcasts.id = receipts.broadcastId',
      },
    );
    if (!receipt) throw new Refusal('not_found', { field });
    if (receipt.withdrawnAt || hasComeTo(receipt.status, status)) return receipt.status;
    const times = RECEIPT_STATUSES.filter(
      step => hasComeTo(status, step) && !hasComeTo(receipt.status, step),
    ).map(step => [`${step}At`, scope.now()]);
    await changeReceipt(scope, receipt, { status, ...Object.fromEntries(times) });
    return status;
  });

export const recordReceipt = async (scope, id, { status }) => ({
  id,
  status: await advance(scope, id, status),
});

/** A patient can answer only a notice of their own, and by answering shows that they read it. */
export const acceptAnswerTo = (scope, broadcastId) =>
  advance(scope, broadcastId, 'read', 'broadcastId');

/** Before a patient is deleted with their receipts, so that counts and lists go on agreeing. */
export async function uncountReceiptsOf(scope, patientId) {
  const receipts = await scope.receipts.findAll({ patientId });
  for (const alike of Object.values(groupBy(receipts, row => row.status + Boolean(row.toldAt)))) {
    const id = alike.map(({ broadcastId }) => broadcastId);
    await scope.broadcasts.update({ id }, {}, { add: tally([[alike[0], -1]]) });
  }
  scope.changed(['broadcasts', 'recipients']);
}
