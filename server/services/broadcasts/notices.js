// A broadcast as one patient got it.
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import { fillFields } from '../../../rules/broadcasts/fields.js';
import { RECEIPT_STATUSES } from '../../../rules/broadcasts/receipts.js';

const WITHDRAWN_TEXT =
  '此通知已撤回，请勿按其内容执行。\nThis notice has been withdrawn. Do not act on it.';

const NOTICES = {
  columns: `broadcasts.id, text, imageUrl, senderName, studioName, sentAt, asksConfirmation,
    correctsId, withdrawnAt, patientName, status, receipts.remindedAt,
    deliveredAt, readAt, confirmedAt, toldAt, toldByName`,
  join: 'JOIN broadcasts ON broadcasts.id = receipts.broadcastId',
  orderBy: ['broadcasts.sentAt', 'broadcasts.id'],
  descending: true,
};

const asWritten = ({ patientName, studioName, ...row }) => ({
  ...row,
  text: fillFields(row.text, { patientName, studioName }),
  asksConfirmation: Boolean(row.asksConfirmation),
});

/** The only fields that a patient is ever sent. Nothing here tells who else got it. */
export function asNotice(row) {
  const { id, senderName, sentAt, status, remindedAt, correctsId, withdrawnAt } = row;
  return {
    ...{ id, senderName, sentAt, status, remindedAt, correctsId, withdrawnAt },
    text: withdrawnAt ? WITHDRAWN_TEXT : fillFields(row.text, row),
    imageUrl: withdrawnAt ? null : row.imageUrl,
    asksConfirmation: !withdrawnAt && Boolean(row.asksConfirmation),
  };
}

export const listOwnNotices = (scope, page) =>
  scope.receipts.page({ ...NOTICES, match: { status: RECEIPT_STATUSES }, present: asNotice }, page);

/** What the calling patient's app has yet to confirm receiving, oldest first. */
export async function undeliveredNotices(scope) {
  const query = { ...NOTICES, where: ['withdrawnAt IS NULL'], limit: 50 };
  return (await scope.receipts.findAll({ status: 'sent' }, query)).reverse().map(asNotice);
}

/** Whether the calling patient was sent this picture in a notice that has not been withdrawn. */
export const hasNoticeWithImage = (scope, imageUrl) =>
  scope.receipts.findOne(
    { status: RECEIPT_STATUSES },
    {
      columns: 'broadcastId',
      join: NOTICES.join,
      where: ['imageUrl = :imageUrl', 'withdrawnAt IS NULL'],
      params: { imageUrl },
    },
  );

/** For the patient's file, with the notices that could not be sent to them. */
export async function listNoticesOf(scope, patientId, page) {
  await scope.patients.requireAll([patientId]);
  return scope.receipts.page({ ...NOTICES, match: { patientId }, present: asWritten }, page);
}

/** For staff, by id: the notices that a patient's messages answer, as that patient saw them. */
export async function quotedNotices(scope, patientId, broadcastIds) {
  if (broadcastIds.length === 0) return {};
  const rows = await scope.receipts.findAll({ patientId, broadcastId: broadcastIds }, NOTICES);
  const fields = ['id', 'text', 'imageUrl', 'senderName', 'sentAt', 'withdrawnAt'];
  return keyBy(
    rows.map(row => pick(asWritten(row), fields)),
    'id',
  );
}
