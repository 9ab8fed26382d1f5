// A new broadcast: sent at once, scheduled, or sent as a correction.
import { randomUUID } from 'node:crypto';
import pick from 'lodash/pick.js';
import { matchKey } from '../../../rules/text.js';
import { attachImage } from '../images/access.js';
import { deliver } from './delivery.js';
import { deleteSnapshots, saveSnapshot } from './audienceSnapshots.js';
import { groupNamesOf } from './groupNames.js';
import { getBroadcast } from './history.js';
import { recipientIdsOf, selectionFor } from './selection.js';
import { findSlot } from './slots.js';
import { withdrawBroadcast } from './withdrawal.js';

/** Checks a broadcast, has `store` write its columns, and sends it unless it is to wait. */
export async function placeBroadcast(scope, input, store) {
  const { id, audience, text, imageUrl } = input;
  const selection = await selectionFor(scope, input);
  const { sendAt, sendDay } = await findSlot(scope, input);
  const planned = sendAt && (await recipientIdsOf(scope, selection));
  await attachImage(scope, imageUrl);
  await store({
    ...pick(input, ['id', 'text', 'imageUrl', 'asksConfirmation', 'correctsId']),
    ...(audience
      ? { audience, groupNames: await groupNamesOf(scope, audience) }
      : pick(selection.original, ['audience', 'groupNames'])),
    state: 'scheduled',
    senderId: scope.user.id,
    senderName: scope.user.displayName,
    studioName: scope.studio.name,
    textKey: matchKey(text),
    sendAt,
    sendDay,
    plannedCount: planned && planned.length,
    listedAt: sendAt ?? scope.now(),
  });
  if (sendAt) {
    await deleteSnapshots(scope, id);
    await saveSnapshot(scope, id, 'scheduled', planned);
    scope.changed(['broadcasts']);
  } else {
    await deliver(scope, input, selection);
  }
  return getBroadcast(scope, id);
}

export const sendBroadcast = (scope, { id = randomUUID(), ...input }) =>
  placeBroadcast(scope, { ...input, id }, async columns => {
    await scope.broadcasts.create(columns);
    if (!input.correctsId) return;
    // The original is withdrawn, so that patients never see two versions.
    await withdrawBroadcast(scope, input.correctsId);
    await scope.broadcasts.update({ id: input.correctsId }, { correctionId: id });
  });
