// The operator's settings, read from the environment.
import path from 'node:path';
import { z } from 'zod';
import { optional, wholeNumber } from '../../rules/schemas/fields.js';

/** A mistake that the operator can mend. The command prints its message without a stack. */
export class SetupError extends Error {}

const SETTINGS = {
  HOST: [z.string().trim(), 'a host name or address, such as 127.0.0.1'],
  PORT: [wholeNumber({ min: 0, max: 65535 }), 'a port number, such as 3000'],
  DATA_DIR: [z.string(), 'a folder'],
  DATABASE_URL: [z.url({ protocol: /^mysql$/ }), 'like mysql://user:password@host:3306/database'],
  SMTP_URL: [z.url({ protocol: /^smtps?$/ }), 'like smtp://user:password@host:587'],
  MAIL_FROM: [z.string(), 'an e-mail address'],
};

export function readSettings(environment) {
  const read = name => {
    const [schema, expected] = SETTINGS[name];
    const { success, data } = optional(schema).safeParse(environment[name]);
    if (!success) throw new SetupError(`${name} must be ${expected}.`);
    return data;
  };
  return {
    host: read('HOST') ?? '127.0.0.1',
    port: read('PORT') ?? 3000,
    dataDir: path.resolve(read('DATA_DIR') ?? 'data'),
    databaseUrl: read('DATABASE_URL'),
    smtpUrl: read('SMTP_URL'),
    mailFrom: read('MAIL_FROM'),
  };
}
