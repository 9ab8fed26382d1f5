// A Bloom filter of the short pieces of some texts. It tells for certain when none of them contains
// a needle. It is stored as base64, so that any SQL can test a bit.
/* eslint-disable no-bitwise -- a Bloom filter is bits */
import range from 'lodash/range.js';

const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const BYTES = 1023;
const BITS = BYTES * 8;
const MOST_PROBES = 16;

/** Two bits for each piece. A piece is two characters, or three of ASCII, whose pairs are all common. */
function forEachBit(text, visit) {
  for (let start = 0; start + 1 < text.length; start += 1) {
    const pair = (text.charCodeAt(start) << 16) | text.charCodeAt(start + 1);
    const isAscii = (pair & 0xff80ff80) === 0;
    if (isAscii && start + 2 === text.length) return;
    let hash = Math.imul(pair, 0x9e3779b1) + (isAscii ? text.charCodeAt(start + 2) : 0);
    hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    visit((hash >>> 16) % BITS);
    visit(((hash ^ (hash >>> 16)) & 0xffff) % BITS);
  }
}

export function addToFilter(filter, texts) {
  const bytes = filter ? Buffer.from(filter, 'base64') : Buffer.alloc(BYTES);
  for (const text of texts) forEachBit(text, bit => (bytes[bit >> 3] |= 0x80 >> (bit & 7)));
  return bytes.toString('base64');
}

const DIGITS_WITH_BIT = range(6).map(bit =>
  [...DIGITS].filter((_, value) => value & (32 >> bit)).join(''),
);

/** If a text contains the needle, its filter has one of `digits` at each `position`, counted from 1. */
export function probesFor(needle) {
  const bits = new Set();
  forEachBit(needle, bit => bits.add(bit));
  return [...bits]
    .slice(0, MOST_PROBES)
    .map(bit => ({ position: Math.floor(bit / 6) + 1, digits: DIGITS_WITH_BIT[bit % 6] }));
}
