import { announce } from './announcing.js';
import { getBroadcast } from './history.js';
import { refuseUnlessOut } from './states.js';

export async function withdrawBroadcast(scope, id) {
  const broadcast = await scope.broadcasts.get(id);
  refuseUnlessOut(broadcast);
  if (!broadcast.withdrawnAt) {
    await scope.broadcasts.save(broadcast, {
      state: 'withdrawn',
      withdrawnAt: scope.now(),
      stoppedByName: scope.user.displayName,
    });
    announce(scope, id, 'withdrawn');
    scope.changed(['broadcasts', 'recipients']);
  }
  return getBroadcast(scope, id);
}
