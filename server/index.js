// Starts and stops a server. Tests and the demo start this same one on a throw-away database.
import { once } from 'node:events';
import http from 'node:http';
import { createApp } from './app.js';
import { addressOf } from './config/address.js';
import { createScheduler } from './jobs/core/scheduler.js';
import { loadRoutes } from './routes/core/router.js';
import { createRuntime } from './runtime.js';

// Longer than a proxy keeps an idle connection, so that it never sends into one that is closing.
const KEEP_ALIVE_MS = 65000;
const SHUTDOWN_GRACE_MS = 30000;

/** Stops listening, and resolves once the requests in flight are answered. */
async function drain(httpServer, realtime) {
  // A kept-alive connection would otherwise hold the server open after its last answer.
  httpServer.prependListener('request', (_, response) => response.setHeader('Connection', 'close'));
  const closingIdle = setInterval(() => httpServer.closeIdleConnections(), 50);
  const givingUp = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await realtime.close();
  clearInterval(closingIdle);
  clearTimeout(givingUp);
}

export async function startServer(settings, { extraRoutes = [], ...parts } = {}) {
  const routes = [...(await loadRoutes()), ...extraRoutes];
  const runtime = await createRuntime(settings, parts);
  const scheduler = await createScheduler(runtime);
  const httpServer = http.createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS },
    createApp(runtime, routes),
  );
  runtime.realtime.attach(httpServer);

  async function close() {
    await Promise.all([drain(httpServer, runtime.realtime), scheduler.stop()]);
    await runtime.close();
  }

  try {
    await once(httpServer.listen(settings.port, settings.host), 'listening');
  } catch (error) {
    await close();
    throw error;
  }
  scheduler.start();
  return { url: addressOf(settings.host, httpServer.address().port), runtime, scheduler, close };
}
