import { SetupError } from '../config/settings.js';
import { startServer } from '../index.js';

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

/** Starts a server that stops cleanly on Ctrl+C or SIGTERM. */
export async function startUntilStopped(settings, parts, { beforeStop, afterStop } = {}) {
  const server = await startServer(settings, parts).catch(error => {
    throw explain(error, settings);
  });
  let stopping;
  const stop = async () => {
    await beforeStop?.();
    await server.close();
    await afterStop?.();
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));
  return server;
}

export async function serve(settings) {
  const { url } = await startUntilStopped(settings);
  console.log(`AF Doctor is ready. Open ${url}/app/`);
  if (!settings.smtpUrl) console.log('SMTP_URL is not set, so sign-in codes appear here.');
}
