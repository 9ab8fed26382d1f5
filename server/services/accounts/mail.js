// Mail through the clinic's own server. Without one, sign-in codes go to the terminal.
import os from 'node:os';
import nodemailer from 'nodemailer';
import { Refusal } from '../../../rules/errors/index.js';
import { logFailure } from '../../config/logger.js';

const TIMEOUTS = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 15000 };

/** Gives the function that sends a mail, or null. Mails with the same `id` share a Message-ID. */
export function createMailer({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return null;
  const transport = nodemailer.createTransport({ url: smtpUrl, ...TIMEOUTS });
  const login = decodeURIComponent(new URL(smtpUrl).username);
  const address = mailFrom ?? (login.includes('@') ? login : `no-reply@${os.hostname()}`);
  return ({ id, ...mail }) =>
    transport.sendMail({
      from: { name: 'AF Doctor', address },
      messageId: id && `<${id}@${address.split('@').at(-1)}>`,
      ...mail,
    });
}

export function createCodeDelivery(sendMail) {
  // Standard output, not the logger: a code must never reach a log.
  if (!sendMail) {
    return ({ email, code }) => process.stdout.write(`Sign-in code for ${email}: ${code}\n`);
  }

  return async ({ email, code, minutes }) => {
    try {
      await sendMail({
        to: email,
        subject: 'Your sign-in code / 登录验证码',
        text: `Your AF Doctor sign-in code is ${code}. It works once, for ${minutes} minutes.\n\n您的房颤医生登录验证码是 ${code}，${minutes} 分钟内有效，仅可使用一次。\n`,
      });
    } catch (error) {
      logFailure('sending a sign-in code', error);
      throw new Refusal('mail_failed');
    }
  };
}
