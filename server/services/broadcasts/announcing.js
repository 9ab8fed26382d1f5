// Tells connected patients of a notice. The others find it when they next connect.
import { setImmediate as nextTurn } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import { RECEIPT_STATUSES } from '../../../rules/broadcasts/receipts.js';
import { asNotice } from './notices.js';

const PATIENTS_PER_TURN = 500;

async function emitNotices(scope, broadcastId, occasion) {
  const broadcast = await scope.broadcasts.get(broadcastId);
  const receipts = await scope.receipts.findAll(
    { broadcastId, status: RECEIPT_STATUSES },
    {
      columns: 'patientId, status, patientName, remindedAt',
      where: [occasion === 'reminded' && 'remindedAt IS NOT NULL'],
    },
  );
  const whatTheySee = ({ status, remindedAt, patientName }) => status + remindedAt + patientName;
  for (const slice of chunk(receipts, PATIENTS_PER_TURN)) {
    await nextTurn();
    for (const alike of Object.values(groupBy(slice, whatTheySee))) {
      const patientIds = alike.map(({ patientId }) => patientId);
      scope.emit({ patientIds }, 'broadcast:new', asNotice({ ...broadcast, ...alike[0] }));
    }
  }
}

/** `occasion` is sent, reminded or withdrawn. The sender's answer does not wait for this. */
export function announce(scope, broadcastId, occasion) {
  const { runtime, studio } = scope;
  scope.afterCommit(() =>
    runtime.soon.schedule(`${occasion}:${broadcastId}`, 0, () =>
      emitNotices(runtime.openScope({ studio }), broadcastId, occasion),
    ),
  );
}
