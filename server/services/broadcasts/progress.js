const BATCH_MS = 300;

/** Receipts arrive in thousands, so members hear the totals a few times a second. */
export function reportProgress(scope, broadcastId) {
  const { runtime, studio } = scope;
  scope.afterCommit(() =>
    runtime.soon.schedule(`progress:${broadcastId}`, BATCH_MS, async () => {
      const later = runtime.openScope({ studio });
      const columns = 'id, recipientCount, deliveredCount, readCount, confirmedCount';
      later.emitToStudio(
        'broadcast:progress',
        await later.broadcasts.get(broadcastId, { columns }),
      );
    }),
  );
}
