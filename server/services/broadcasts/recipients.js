// Who a broadcast reached, and what staff do about those it did not.
import { UNREACHED_STATUSES, UNREAD_STATUSES } from '../../../rules/broadcasts/receipts.js';
import { Refusal } from '../../../rules/errors/index.js';
import { HAS_REACH } from '../audiences.js';
import { PATIENT_CARD_COLUMNS, withPatientCard } from '../patients/reading.js';
import { matchingPatients } from '../patients/search.js';
import { announce } from './announcing.js';
import { getBroadcast } from './history.js';
import { changeReceipts } from './receipts.js';
import { refuseUnlessStanding } from './states.js';

const RECIPIENTS = {
  columns: `patientId, receipts.status, place, deliveredAt, readAt, confirmedAt, remindedAt,
    toldAt, toldById, toldByName, ${PATIENT_CARD_COLUMNS}`,
  // LEFT keeps MariaDB from starting with every patient and sorting them.
  join: 'LEFT JOIN patients ON patients.id = receipts.patientId',
};

// Read backwards: the unlinked, then the undelivered, then the rest, each by name.
const BY_STATUS = ['receipts.status', 'place'];

const LISTS = {
  all: { orderBy: BY_STATUS },
  // With IS NULL, the database would use the index of calls and then sort every row.
  notReached: {
    condition: "receipts.status IN (:unreached) AND COALESCE(toldAt, '') = ''",
    orderBy: BY_STATUS,
  },
  told: { condition: "toldAt > ''", orderBy: ['toldAt', 'patientId'] },
};
const OF_ONE_STATUS = { condition: 'receipts.status = :status', orderBy: ['place'] };

export async function listRecipients(scope, broadcastId, { q, status, ...page }) {
  await scope.broadcasts.requireAll([broadcastId]);
  const { condition, orderBy } = LISTS[status ?? 'all'] ?? OF_ONE_STATUS;
  const search = q && matchingPatients('receipts.patientId', q);
  return scope.receipts.page(
    {
      ...RECIPIENTS,
      match: { broadcastId },
      where: [condition, search?.condition],
      params: { ...search?.params, status, unreached: UNREACHED_STATUSES },
      orderBy,
      descending: true,
      present: withPatientCard,
    },
    page,
  );
}

async function changeCall(scope, match, changesTo) {
  const receipt = await scope.receipts.findOne(match);
  if (!receipt) throw new Refusal('not_found');
  const changes = await changesTo(receipt);
  if (changes) await changeReceipts(scope, match.broadcastId, [receipt], changes);
  return withPatientCard(await scope.receipts.findOne(match, RECIPIENTS));
}

/** A second call does not replace the first caller's name. */
export const recordCall = (scope, broadcastId, patientId) =>
  changeCall(scope, { broadcastId, patientId }, async ({ toldAt }) => {
    refuseUnlessStanding(await scope.broadcasts.get(broadcastId));
    const { id, displayName } = scope.user;
    return !toldAt && { toldAt: scope.now(), toldById: id, toldByName: displayName };
  });

export const takeBackCall = (scope, broadcastId, patientId) =>
  changeCall(scope, { broadcastId, patientId }, ({ toldById, toldByName }) => {
    if (toldById && toldById !== scope.user.id) {
      throw new Refusal('told_by_colleague', { toldByName });
    }
    return { toldAt: null, toldById: null, toldByName: null };
  });

export async function remindUnread(scope, broadcastId) {
  const broadcast = await scope.broadcasts.get(broadcastId);
  refuseUnlessStanding(broadcast);
  const { remindedByName } = broadcast;
  if (broadcast.remindedAt) throw new Refusal('already_reminded', { remindedByName });
  const unread = { broadcastId, status: UNREAD_STATUSES };
  const where = [
    `EXISTS (SELECT 1 FROM patients WHERE patients.id = receipts.patientId AND ${HAS_REACH.reachable})`,
  ];
  const remindedCount = await scope.receipts.count(unread, { where });
  if (remindedCount === 0) throw new Refusal('nobody_to_remind');
  const remindedAt = scope.now();
  await scope.receipts.update(unread, { remindedAt }, { where });
  await scope.broadcasts.save(broadcast, {
    remindedAt,
    remindedCount,
    remindedByName: scope.user.displayName,
  });
  announce(scope, broadcastId, 'reminded');
  scope.changed(['broadcasts', 'recipients']);
  return getBroadcast(scope, broadcastId);
}
