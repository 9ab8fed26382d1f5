import { UNREAD_STATUSES } from '../../../rules/broadcasts/receipts.js';
import { noticeLine } from './lines.js';
import { appOf } from './profiles.js';

export const isUnread = ({ status, withdrawnAt }) =>
  !withdrawnAt && UNREAD_STATUSES.includes(status);

/** Changes when a notice comes again as a reminder or a withdrawal. */
export const noticeKey = ({ id, remindedAt, withdrawnAt }) => [id, remindedAt, withdrawnAt].join();

const awaitsConfirmation = notice => notice.asksConfirmation && notice.status !== 'confirmed';

export async function receiveNotice(app, notice, { confirm } = {}) {
  const report = status => app.post(`/companion/broadcasts/${notice.id}/receipt`, { status });
  if (notice.status === 'sent') await report('delivered');
  const marks = [
    notice.imageUrl && '[image]',
    notice.correctsId && '[correction]',
    notice.remindedAt && isUnread(notice) && '[reminder]',
    awaitsConfirmation(notice) && (confirm ? '[confirmed]' : '[please confirm]'),
  ];
  console.log([noticeLine(notice), ...marks].filter(Boolean).join(' '));
  if (isUnread(notice)) await report('read');
  if (confirm && awaitsConfirmation(notice)) await report('confirmed');
}

export const noticesOf = async app => (await app.getAll('/companion/broadcasts')).reverse();

export async function showNotices(options) {
  const app = appOf(options);
  const notices = await noticesOf(app);
  if (notices.length === 0) console.log('No notices yet.');
  for (const notice of notices) await receiveNotice(app, notice, options);
}
