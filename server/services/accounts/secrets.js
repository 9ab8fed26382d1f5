import { createHmac, randomInt } from 'node:crypto';

// Without 0/O and 1/I/L, which are mistaken for each other when read out or copied.
const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const randomCode = (length, alphabet = INVITE_ALPHABET) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** Keyed, so that a stolen database is not enough to try all million sign-in codes. */
export const keyedHash = (scope, purpose, value) =>
  createHmac('sha256', scope.runtime.secret).update(`${purpose}:${value}`).digest('base64url');
