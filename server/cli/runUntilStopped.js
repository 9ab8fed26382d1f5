import once from 'lodash/once.js';

/** Starts a server with `start(settings)`. A signal stops it cleanly, even while it is starting. */
export function runUntilStopped(start, settings) {
  const starting = start(settings);
  const stop = once(async () => (await starting).close());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
  return starting;
}
