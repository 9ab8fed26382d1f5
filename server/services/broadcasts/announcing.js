// Tells connected patients of a notice. The others find it when they next connect.
import groupBy from 'lodash/groupBy.js';
import { RECEIPT_STATUSES } from '../../../rules/broadcasts/receipts.js';
import { inPages } from '../common/slices.js';
import { asNotice } from './notices.js';

async function emitNotices(scope, broadcastId, occasion) {
  const broadcast = await scope.broadcasts.findOne({ id: broadcastId });
  // It has been deleted with its only patient.
  if (!broadcast) return;
  const query = {
    columns: 'patientId, status, patientName, remindedAt',
    match: { broadcastId },
    orderBy: ['patientId'],
  };
  // Chosen here, so that each page is a plain range of the table's key.
  const isTold = ({ status, remindedAt }) =>
    RECEIPT_STATUSES.includes(status) && (occasion !== 'reminded' || remindedAt);
  const whatTheySee = ({ status, remindedAt, patientName }) => status + remindedAt + patientName;
  await inPages(scope.receipts, query, page => {
    for (const alike of Object.values(groupBy(page.filter(isTold), whatTheySee))) {
      const patientIds = alike.map(({ patientId }) => patientId);
      scope.emit({ patientIds }, 'broadcast:new', asNotice({ ...broadcast, ...alike[0] }));
    }
  });
}

/** `occasion` is sent, reminded or withdrawn. The sender's answer does not wait for this. */
export function announce(scope, broadcastId, occasion) {
  const { runtime, studio } = scope;
  scope.afterCommit(() =>
    runtime.deferred.schedule(`${occasion}:${broadcastId}`, 0, () =>
      emitNotices(runtime.openScope({ studio }), broadcastId, occasion),
    ),
  );
}
