import once from 'lodash/once.js';
import { SetupError } from '../config/settings.js';

function explain(error, { host, port }) {
  if (error.code === 'EADDRINUSE') {
    return new SetupError(
      `Port ${port} on ${host} is taken. Stop what uses it, or set PORT to another.`,
    );
  }
  if (error.name.startsWith('Sequelize') && /Connection|Host|AccessDenied/.test(error.name)) {
    return new SetupError(`Cannot open the database (${error.message}). Check DATABASE_URL.`);
  }
  return error;
}

/** Starts a server with `start(settings)`. A signal stops it cleanly, even while it is starting. */
export function runUntilStopped(start, settings) {
  const starting = start(settings).catch(error => {
    throw explain(error, settings);
  });
  const stop = once(async () => (await starting).close());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
  return starting;
}
