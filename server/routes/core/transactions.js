// The transactions that a route can declare. They are the same whoever calls.
import { confirmAfterBody } from '../../middlewares/access.js';
import { drainBacklog, writeAfterBacklog } from '../../services/followUps/backlog.js';

async function outsideWrite(scope, work) {
  await confirmAfterBody(scope);
  try {
    return await work();
  } catch (error) {
    // A patient's own rows may have been deleted under the work.
    if (scope.patient) await scope.confirmCaller();
    throw error;
  }
}

export const READ_ONLY = { run: (scope, work) => outsideWrite(scope, () => scope.readOnly(work)) };

/** All of the route happens or none of it, while no other write of the studio runs. */
export const ONE_WRITE = { isOneWrite: true, run: (scope, work) => scope.write(work) };

/** One write that waits for the follow-up backlog, may add to it, and is answered once that is done. */
export const WITH_BACKLOG = {
  isOneWrite: true,
  async run(scope, work) {
    const result = await writeAfterBacklog(scope, work);
    // What has been accepted is finished, whatever becomes of its caller.
    await drainBacklog(scope.runtime.openScope({ studio: scope.studio, user: scope.user }));
    return result;
  },
};

/** The service opens its own writes, because it does slow work between them or keeps a refusal. */
export const OWN_WRITES = {
  async run(scope, work) {
    const result = await outsideWrite(scope, work);
    // A member may have been removed during the slow work, and its result names patients.
    if (scope.user) await scope.confirmCaller();
    return result;
  },
};
