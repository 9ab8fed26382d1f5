import once from 'lodash/once.js';

/** Starts a server with `start(settings)`. A signal stops it cleanly, even while it is starting. */
export function runUntilStopped(start, settings) {
  // Output that goes to a full disk is lost, which must not end the server.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});
  const starting = start(settings);
  const stop = once(async () => (await starting).close());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
  return starting;
}
