// Stays connected, and shows what the studio sends.
import { SetupError } from '../../config/settings.js';
import { LINK_ENDED } from './failures.js';
import { formLine } from './lines.js';
import { receiveMessages } from './messages.js';
import { isUnread, noticeKey, noticesOf, receiveNotice } from './notices.js';
import { appOf } from './profiles.js';

export async function listen(options) {
  const app = appOf(options);
  const shown = new Set();
  async function show(notice) {
    if (shown.has(noticeKey(notice))) return;
    shown.add(noticeKey(notice));
    await receiveNotice(app, notice);
  }
  async function catchUp() {
    for (const notice of (await noticesOf(app)).filter(isUnread)) await show(notice);
  }

  // A socket would retry for ever; a request says at once that the server or the link is gone.
  await catchUp();
  const socket = app.connect();
  await new Promise((_resolve, fail) => {
    const failIfRefused = error => (error.isAxiosError && !error.response) || fail(error);
    socket.on('connect', () => {
      console.log('Listening. Ctrl+C stops.');
      catchUp().catch(failIfRefused);
    });
    socket.on('broadcast:new', notice => show(notice).catch(failIfRefused));
    socket.on('message:new', message => receiveMessages(app, [message]).catch(failIfRefused));
    socket.on('assignment:new', form => console.log(`New form: ${formLine(form)}`));
    socket.on('assignment:reminder', form => console.log(`Reminder: ${formLine(form)}`));
    socket.on('disconnect', reason => {
      if (reason === 'io server disconnect') fail(new SetupError(LINK_ENDED));
      else console.log('Connection lost. Trying again…');
    });
  }).finally(() => socket.close());
}
