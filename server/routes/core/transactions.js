// The transactions that a route can declare. They are the same whoever calls.
import { drainBacklog, writeAfterBacklog } from '../../services/followUps/backlog.js';

export const READ_ONLY = { run: (scope, work) => scope.readOnly(work) };

/** All of the route happens or none of it, while no other write of the studio runs. */
export const ONE_WRITE = { isOneWrite: true, run: (scope, work) => scope.write(work) };

/** One write that waits for the follow-up backlog, may add to it, and is answered once that is done. */
export const WITH_BACKLOG = {
  isOneWrite: true,
  async run(scope, work) {
    const result = await writeAfterBacklog(scope, work);
    await drainBacklog(scope);
    return result;
  },
};

/** The service opens its own writes, because it does slow work between them or keeps a refusal. */
export const OWN_WRITES = { run: (_scope, work) => work() };
