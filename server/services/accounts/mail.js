// Delivers sign-in codes: by the clinic's mail server or, without one, to the terminal.
import os from 'node:os';
import nodemailer from 'nodemailer';
import { Refusal } from '../../../rules/errors/index.js';
import { logFailure } from '../../config/logger.js';

const TIMEOUTS = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 15000 };

export function createCodeDelivery({ smtpUrl, mailFrom }) {
  // Standard output, not the logger: a code must never reach a log.
  if (!smtpUrl) {
    return ({ email, code }) => process.stdout.write(`Sign-in code for ${email}: ${code}\n`);
  }

  const transport = nodemailer.createTransport({ url: smtpUrl, ...TIMEOUTS });
  const login = decodeURIComponent(new URL(smtpUrl).username);
  const address = mailFrom ?? (login.includes('@') ? login : `no-reply@${os.hostname()}`);
  return async ({ email, code, minutes }) => {
    try {
      await transport.sendMail({
        from: { name: 'AF Doctor', address },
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
