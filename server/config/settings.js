// The operator's settings, read from the environment.
import path from 'node:path';
import { z } from 'zod';
import { optional, wholeNumber } from '../../rules/schemas/fields.js';

/** A mistake that the operator can mend. The command prints its message without a stack. */
export class SetupError extends Error {}

const listOf = item =>
  z
    .string()
    .transform(typed =>
      typed
        .normalize('NFKC')
        .toLowerCase()
        .match(/[^\s,;、]+/g),
    )
    .pipe(z.array(item));

// Drivers decode the password, and fail obscurely on a stray %.
const serverUrl = protocol =>
  z.url({ protocol, hostname: /./ }).refine(url => !/%(?![0-9a-f]{2})/i.test(url));

const databaseUrl = serverUrl(/^mysql$/).regex(/\/\/[^/]+\/[^/?#]+(\?.*)?$/);
const domain = z
  .string()
  .transform(typed => typed.replace(/^@/, ''))
  .pipe(z.string().regex(z.regexes.domain));
// A subnet of length 0 would let every caller choose its own address.
const proxy = z
  .union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine(subnet => !subnet.endsWith('/0'));

const webUrl = serverUrl(/^https?$/);
// Links are made by adding a path to it.
const publicUrl = webUrl
  .refine(url => !/[?#@]|\/app\/?$/.test(url))
  .transform(url => new URL(url).href.replace(/\/+$/, ''));

const ENCODED = 'with any @ : / # ? or % in the password percent-encoded';

const SETTINGS = {
  HOST: [z.string().trim(), 'a host name or address, such as 127.0.0.1'],
  PORT: [wholeNumber({ min: 0, max: 65535 }), 'a port number, such as 3000'],
  DATA_DIR: [z.string(), 'a folder'],
  DATABASE_URL: [databaseUrl, `like mysql://user:password@host:3306/database, ${ENCODED}`],
  REDIS_URL: [serverUrl(/^rediss?$/), `like redis://:password@host:6379, ${ENCODED}`],
  SMTP_URL: [serverUrl(/^smtps?$/), `like smtp://user:password@host:587, ${ENCODED}`],
  MAIL_FROM: [z.string().trim().pipe(z.email()), 'an e-mail address'],
  PUBLIC_URL: [publicUrl, 'the server’s address without /app, such as https://af.hospital.example'],
  PUSH_URL: [webUrl, `like https://gateway.hospital.example/alerts, ${ENCODED}`],
  EMAIL_DOMAINS: [listOf(domain), 'a list of domains, such as hospital.example,school.example'],
  TRUST_PROXY: [listOf(proxy), 'a list of your proxies’ addresses, such as 127.0.0.1,10.0.0.0/24'],
};

export function readSettings(environment) {
  const read = name => {
    const [schema, expected] = SETTINGS[name];
    const { success, data } = optional(schema).safeParse(environment[name]);
    if (!success) throw new SetupError(`${name} must be ${expected}.`);
    return data;
  };
  if (read('REDIS_URL') && !read('DATABASE_URL')) {
    throw new SetupError(
      'REDIS_URL joins several servers, which cannot share the embedded database. Set DATABASE_URL too, or unset REDIS_URL.',
    );
  }
  return {
    host: read('HOST') ?? '127.0.0.1',
    port: read('PORT') ?? 3000,
    dataDir: path.resolve(read('DATA_DIR') ?? 'data'),
    databaseUrl: read('DATABASE_URL'),
    redisUrl: read('REDIS_URL'),
    smtpUrl: read('SMTP_URL'),
    mailFrom: read('MAIL_FROM'),
    publicUrl: read('PUBLIC_URL'),
    pushUrl: read('PUSH_URL'),
    emailDomains: read('EMAIL_DOMAINS'),
    trustedProxies: read('TRUST_PROXY'),
  };
}
