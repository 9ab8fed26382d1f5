import { readSettings } from './settings.js';

/** The address at which a server that listens on this host and port is reached. */
export function addressOf(host, port) {
  if (['0.0.0.0', '::'].includes(host)) return `http://localhost:${port}`;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

/** HOST and PORT alone, for commands that must not be stopped or swayed by other settings. */
export function readHostAndPort({ HOST, PORT }) {
  const { host, port } = readSettings({ HOST, PORT });
  return { host, port };
}
