// Broadcasts as staff see them.
import { DateTime } from 'luxon';
import { COUNTS } from '../../../rules/broadcasts/receipts.js';
import { matchKey } from '../../../rules/text.js';
import { REACH } from '../audiences.js';
import { WALL_CLOCK } from './slots.js';

const LISTED = `id, studioId, state, senderId, senderName, audience, groupNames, text, imageUrl,
  asksConfirmation, correctsId, sendAt, sentAt, listedAt, cancelledAt, cancelReason, withdrawnAt,
  stoppedByName, ${COUNTS.join()}`;

const DETAILED = `${LISTED}, plannedCount, audienceChange, correctionId, remindedAt, remindedByName,
  remindedCount, createdAt`;

/** `localSendAt` spares the phone any zone arithmetic when the clocks change before then. */
function present({ studio }, broadcast) {
  const { sendAt } = broadcast;
  broadcast.localSendAt =
    sendAt && DateTime.fromISO(sendAt, { zone: studio.timeZone }).toFormat(WALL_CLOCK);
  return broadcast;
}

const MATCHES = "INSTR(textKey, :key) > 0 OR INSTR(REPLACE(LOWER(senderName), ' ', ''), :key) > 0";

export const listBroadcasts = (scope, { q, state, ...page }) =>
  scope.broadcasts.page(
    {
      columns: LISTED,
      match: state ? { state } : {},
      where: [q && MATCHES],
      params: { key: q && matchKey(q) },
      orderBy: ['listedAt', 'id'],
      descending: true,
      present: row => present(scope, row),
    },
    page,
  );

async function withNames(scope, { addedIds, removedIds, ...counts }) {
  const named = ids =>
    scope.patients.findAll(
      { id: ids },
      { columns: `id, name, sex, birthDate, phone, ${REACH} AS reach`, orderBy: ['sortName'] },
    );
  return { ...counts, added: await named(addedIds), removed: await named(removedIds) };
}

export async function getBroadcast(scope, id) {
  const broadcast = present(scope, await scope.broadcasts.get(id, { columns: DETAILED }));
  broadcast.audienceChange &&= await withNames(scope, broadcast.audienceChange);
  return broadcast;
}
