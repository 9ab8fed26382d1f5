import { announce } from './announcing.js';
import { getBroadcast } from './history.js';
import { refuseUnlessOut } from './states.js';

export const withdrawBroadcast = (scope, id) =>
  scope.write(async () => {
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
  });
