// The ways in which an alert leaves the server. A channel has
//   setting   the operator's setting without which it cannot send
//   compose   (scope, alert, {members, concernId}) => what to send, for the members who still get it
//   send      (runtime, message, signal), which rejects unless the other side accepted it
import axios from 'axios';
import sortBy from 'lodash/sortBy.js';
import { NOTIFICATION_TEXT } from './recipients.js';

const BOTH_LANGUAGES = `${NOTIFICATION_TEXT.en} / ${NOTIFICATION_TEXT.zh}`;

const mail = {
  setting: 'smtpUrl',
  timeoutMs: 30000,
  compose({ runtime: { settings } }, { id }, { members: [{ email }], concernId }) {
    const link = settings.publicUrl && `${settings.publicUrl}/app/concerns/${concernId}`;
    const text = `${[BOTH_LANGUAGES, link].filter(Boolean).join('\n\n')}\n`;
    return { id, to: email, subject: BOTH_LANGUAGES, text };
  },
  send: ({ sendMail }, message, signal) => sendMail({ ...message, signal }),
};

const gateway = {
  setting: 'pushUrl',
  timeoutMs: 10000,
  compose: (_scope, { id, content, stepId }, { members, concernId }) => ({
    id,
    text: NOTIFICATION_TEXT,
    data: content.ids.concernId && concernId ? { ...content.ids, concernId } : content.ids,
    // Only an urgent concern has steps.
    ...(stepId && { isUrgent: true }),
    recipients: sortBy(members, 'id').map(({ id: userId, pushTokens }) => ({ userId, pushTokens })),
  }),
  async send({ settings }, body, signal) {
    const { status, data } = await axios.post(settings.pushUrl, body, {
      signal,
      maxRedirects: 0,
      proxy: false,
      // Only the status counts, so an answer of any size is left unread.
      responseType: 'stream',
      validateStatus: null,
    });
    data.destroy();
    if (status >= 300) throw Object.assign(new Error('Refused'), { code: `HTTP_${status}` });
  },
};

export const CHANNELS = { mail, gateway };
