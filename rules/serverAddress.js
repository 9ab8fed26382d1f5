import { compact } from './text.js';

const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(\/[\w./~-]*)?$/i;

/** A server's base address from what was typed or pasted, https unless it says otherwise. */
export function parseServerAddress(typed) {
  const match = ADDRESS.exec(compact(typed).replace(/。/g, '.'));
  if (!match) return null;
  const [, scheme = 'https', host, port = '', path = ''] = match;
  return `${scheme}://${host}${port}`.toLowerCase() + path.replace(/(\/app(\/.*)?|\/+)$/, '');
}

/** Plain http is safe only where it never leaves the device. */
export const isSafeAddress = address =>
  /^(https:|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/.test(address);
