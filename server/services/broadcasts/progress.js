import { COUNTS } from '../../../rules/broadcasts/receipts.js';

const BATCH_MS = 300;

/** Receipts arrive in thousands, so members hear the totals a few times a second. */
export function reportProgress(scope, broadcastId) {
  const { runtime, studio } = scope;
  scope.afterCommit(() =>
    runtime.deferred.schedule(`progress:${broadcastId}`, BATCH_MS, async () => {
      const later = runtime.openScope({ studio });
      const columns = ['id', ...COUNTS].join();
      const counts = await later.broadcasts.findOne({ id: broadcastId }, { columns });
      if (counts) later.emitToStudio('broadcast:progress', counts);
    }),
  );
}
