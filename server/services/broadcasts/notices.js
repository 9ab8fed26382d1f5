// A broadcast as one patient sees it, and their receipts.
import pick from 'lodash/pick.js';
import { Refusal } from '../../../rules/errors/index.js';
import { RECEIPT_STATUSES } from '../../../rules/schemas/broadcasts.js';
import { reportProgress } from './progress.js';

/** Nothing here tells who else got it. */
export const asNotice = row => pick(row, ['id', 'text', 'senderName', 'sentAt', 'status']);

export const listOwnNotices = (scope, page) =>
  scope.receipts.page(
    {
      columns:
        'broadcasts.id, broadcasts.text, broadcasts.senderName, broadcasts.sentAt, receipts.status',
      join: 'JOIN broadcasts ON broadcasts.id = receipts.broadcastId',
      orderBy: ['broadcasts.sentAt', 'broadcasts.id'],
      descending: true,
      present: asNotice,
    },
    page,
  );

/** Moves the status forward only. Reaching a later one counts the earlier ones too. */
export const recordReceipt = (scope, broadcastId, { status }) =>
  scope.write(async () => {
    const receipt = await scope.receipts.findOne({ broadcastId });
    if (!receipt) throw new Refusal('not_found');
    const reached = RECEIPT_STATUSES.slice(
      RECEIPT_STATUSES.indexOf(receipt.status) + 1,
      RECEIPT_STATUSES.indexOf(status) + 1,
    );
    if (reached.length === 0) return { id: broadcastId, status: receipt.status };
    const eachReached = (suffix, value) =>
      Object.fromEntries(reached.map(step => [step + suffix, value]));
    await scope.receipts.update({ broadcastId }, { status, ...eachReached('At', scope.now()) });
    await scope.broadcasts.update({ id: broadcastId }, {}, { add: eachReached('Count', 1) });
    reportProgress(scope, broadcastId);
    return { id: broadcastId, status };
  });
