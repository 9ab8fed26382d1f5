/** The address at which a server that listens on this host and port is reached. */
export function addressOf(host, port) {
  if (['0.0.0.0', '::'].includes(host)) return `http://localhost:${port}`;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}
