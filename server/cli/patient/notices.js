import { noticeLine } from './lines.js';
import { appOf } from './profiles.js';

export async function receiveNotice(app, notice) {
  const report = status => app.post(`/companion/broadcasts/${notice.id}/receipt`, { status });
  if (notice.status === 'sent') await report('delivered');
  console.log(noticeLine(notice));
  if (isUnread(notice)) await report('read');
}

export const isUnread = ({ status }) => status === 'sent' || status === 'delivered';

export const noticesOf = async app => (await app.getAll('/companion/broadcasts')).reverse();

export async function showNotices(options) {
  const app = appOf(options);
  const notices = await noticesOf(app);
  if (notices.length === 0) console.log('No notices yet.');
  for (const notice of notices) await receiveNotice(app, notice);
}
