// How a recipient's status moves forward.
import groupBy from 'lodash/groupBy.js';
import { hasComeTo, RECEIPT_STATUSES } from '../../../rules/broadcasts/receipts.js';
import { Refusal } from '../../../rules/errors/index.js';
import { patientIdsOf } from '../common/perPatient.js';
import { reportProgress } from './progress.js';

/** Makes the same change to some of one broadcast's receipts. */
export async function changeReceipts(scope, broadcastId, receipts, changes) {
  await scope.receipts.update({ broadcastId, patientId: patientIdsOf(receipts) }, changes);
  reportProgress(scope, broadcastId);
}

/**
 * Moves patients' statuses forward, through any steps that they skip, and returns a Map of each
 * recipient's status. Those of a withdrawn notice stay as they are: opening the withdrawal is not
 * reading the notice.
 */
export async function advanceReceipts(scope, broadcastId, patientIds, status) {
  const receipts = await scope.receipts.findAll(
    { broadcastId, patientId: patientIds },
    {
      columns: 'patientId, status, withdrawnAt',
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
export async function acceptAnswerTo(scope, broadcastId) {
  const statuses = await advanceReceipts(scope, broadcastId, [scope.patient.id], 'read');
  if (statuses.size === 0) throw new Refusal('not_found', { field: 'broadcastId' });
}
