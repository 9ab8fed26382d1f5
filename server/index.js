// Starts and stops a server. Tests and the demo start this same one on a throw-away database.
import { once } from 'node:events';
import http from 'node:http';
import { createApp } from './app.js';
import { addressOf } from './config/address.js';
import { createScheduler } from './jobs/core/scheduler.js';
import { loadRoutes } from './routes/core/router.js';
import { createRuntime } from './runtime.js';

export async function startServer(settings, { extraRoutes = [], ...parts } = {}) {
  const runtime = await createRuntime(settings, parts);
  const scheduler = await createScheduler(runtime);
  const httpServer = http.createServer(
    createApp(runtime, [...(await loadRoutes()), ...extraRoutes]),
  );
  runtime.realtime.attach(httpServer);

  async function close() {
    // A kept-alive connection would otherwise hold the server open after its last answer.
    const closingIdle = setInterval(() => httpServer.closeIdleConnections(), 50);
    await runtime.realtime.close();
    clearInterval(closingIdle);
    await scheduler.stop();
    runtime.soon.cancelAll();
    await runtime.database.close();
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
