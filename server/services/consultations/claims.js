// A claim tells colleagues who is dealing with a thread. It stops nobody from replying.
import { Refusal } from '../../../rules/errors/index.js';
import { getConsultation } from './inbox.js';
import { recordEvent } from './threads.js';

/** Taking over needs the holder's id, which shows that the caller saw the warning. */
export const claimThread = (scope, threadId, { takeOverFrom }) =>
  scope.write(async () => {
    const thread = await getConsultation(scope, threadId);
    const { claimedBy, claimedByName } = thread;
    if (claimedBy === scope.user.id) return thread;
    if (claimedBy && claimedBy !== takeOverFrom) {
      throw new Refusal('already_claimed', { claimedBy, claimedByName });
    }
    return recordEvent(
      scope,
      thread,
      { type: 'claimed' },
      { changes: { claimedBy: scope.user.id, claimedByName: scope.user.displayName } },
    );
  });

/** For a member who is being removed. */
export async function releaseClaimsOf(scope, userId) {
  await scope.unreads.destroy({ userId });
  for (const thread of await scope.consultations.findAll({ claimedBy: userId })) {
    await recordEvent(
      scope,
      thread,
      { type: 'released', name: thread.claimedByName },
      { changes: { claimedBy: null, claimedByName: null } },
    );
  }
}
