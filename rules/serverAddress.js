import { compact } from './text.js';

const ADDRESS =
  /^(?:(https?):\/\/)?(\w[\w-]*(?:\.\w[\w-]*)*\.?|\[[0-9a-f:]+\])(:\d{1,5})?(\/[\w./~-]*)?$/i;
// A keyboard may add a space beside a dot, but one between two words belongs to a sentence.
const WORDS = /\w\s+\w/;
// A machine's bare name counts only with a scheme or a port.
const LONE_WORD = /^(?!localhost$)[\w-]+\.?$/i;

/** A server's base address from what was typed or pasted, https unless it says otherwise. */
export function parseServerAddress(typed) {
  const address = compact(typed).replace(/。/g, '.');
  const match = ADDRESS.exec(address);
  if (!match || WORDS.test(typed.normalize('NFKC')) || LONE_WORD.test(address)) return null;
  const [, scheme = 'https', host, port = '', path = ''] = match;
  if (Number(port.slice(1)) > 65535) return null;
  return `${scheme}://${host}${port}`.toLowerCase() + path.replace(/(\/app(\/.*)?|\/+)$/, '');
}

/** Plain http is safe only where it never leaves the device. */
export const isSafeAddress = address =>
  /^(https:|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/.test(address);
