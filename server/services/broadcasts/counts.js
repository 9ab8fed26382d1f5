// A broadcast's counts. Counting its receipts afresh would take too long for a page of history.
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import { tally } from '../../../rules/broadcasts/receipts.js';

export const broadcastCounts = {
  sources: {
    receipts: { reads: ['broadcastId', 'status', 'toldAt'], columns: ['status', 'toldAt'] },
  },
  async update(scope, changes) {
    const weighted = changes
      .flatMap(({ before, after }) => [
        [before, -1],
        [after, 1],
      ])
      .filter(([receipt]) => receipt);
    const byBroadcast = groupBy(weighted, ([{ broadcastId }]) => broadcastId);
    for (const [id, receipts] of Object.entries(byBroadcast)) {
      const params = tally(receipts);
      const set = mapValues(params, (_, count) => `${count} + :${count}`);
      await scope.broadcasts.update({ id }, {}, { set, params });
    }
  },
};
