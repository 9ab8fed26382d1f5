// Broadcasts that wait for their time.
import isMatch from 'lodash/isMatch.js';
import { audienceCondition, missingFrom } from '../audiences.js';
import { deleteUnusedImages } from '../images/storage.js';
import { alertMembers } from '../notifications.js';
import { deliver } from './delivery.js';
import { deleteSnapshots } from './audienceSnapshots.js';
import { getBroadcast } from './history.js';
import { audienceSelection, recipientsOf } from './selection.js';
import { placeBroadcast } from './sending.js';
import { refuseUnlessScheduled } from './states.js';

const isSentByThisEdit = (scope, broadcast, changes) =>
  broadcast.state === 'sent' &&
  broadcast.senderId === scope.user.id &&
  changes.sendAt === null &&
  isMatch(broadcast, changes);

/** Whoever edits it becomes its sender, so that it goes out under its author's name. */
export async function editScheduled(scope, id, changes) {
  const broadcast = await scope.broadcasts.get(id);
  if (isSentByThisEdit(scope, broadcast, changes)) return getBroadcast(scope, id);
  refuseUnlessScheduled(broadcast);
  return placeBroadcast(scope, { ...broadcast, ...changes }, async columns => {
    await scope.broadcasts.update({ id }, columns);
    // A picture that is taken off a personal notice could not be traced to its patient later.
    if (broadcast.audience.type === 'list') await deleteUnusedImages(scope, [broadcast.imageUrl]);
  });
}

async function cancel(scope, id, cancelReason) {
  const cancelledAt = scope.now();
  await scope.broadcasts.update(
    { id },
    {
      state: 'cancelled',
      cancelReason,
      cancelledAt,
      listedAt: cancelledAt,
      stoppedByName: scope.user?.displayName,
    },
  );
  await deleteSnapshots(scope, id);
  scope.changed(['broadcasts']);
}

export async function cancelScheduled(scope, id) {
  const broadcast = await scope.broadcasts.get(id);
  if (broadcast.state !== 'cancelled') {
    refuseUnlessScheduled(broadcast);
    await cancel(scope, id, 'by_member');
  }
  return getBroadcast(scope, id);
}

const selectionOf = ({ audience }) => audienceSelection(audienceCondition(audience));

/** `wait`, `send`, or the reason to cancel. A deleted patient just drops out of the audience. */
async function verdictOn(scope, broadcast) {
  const { senderId, audience, sendAt } = broadcast;
  const sender = await scope.members.findOne({ id: senderId });
  if (!sender) return 'sender_removed';
  if ((await missingFrom(scope, audience, ['tag', 'diagnosis'])).length > 0) return 'group_deleted';
  if (sendAt > scope.now()) return 'wait';
  const anyone = { ...recipientsOf(selectionOf(broadcast)), columns: 'id' };
  return (await scope.patients.findOne({}, anyone)) ? 'send' : 'nobody_left';
}

// Read again inside the write, since another pass or a member may have been quicker.
async function settle(scope, id) {
  const broadcast = await scope.broadcasts.findOne({ id, state: 'scheduled' });
  const verdict = broadcast ? await verdictOn(scope, broadcast) : 'wait';
  if (verdict === 'wait') return;
  if (verdict === 'send') return deliver(scope, broadcast, selectionOf(broadcast));
  await cancel(scope, id, verdict);
  const whoToTell = verdict === 'sender_removed' ? scope.studio.ownerId : broadcast.senderId;
  alertMembers(scope, 'broadcasts', { broadcastId: id }, [whoToTell]);
}

/** Sends what is due, and cancels what can no longer go out as it was meant. */
export async function settleScheduled(scope) {
  const waiting = await scope.broadcasts.findAll(
    { state: 'scheduled' },
    { columns: 'id, senderId, audience, sendAt', orderBy: ['listedAt'] },
  );
  for (const broadcast of waiting) {
    if ((await verdictOn(scope, broadcast)) !== 'wait') {
      await scope.write(() => settle(scope, broadcast.id));
    }
  }
}
