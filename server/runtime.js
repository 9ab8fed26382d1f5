// Everything a running server shares: settings, clock, database, sockets, mail and push.
import fs from 'node:fs';
import path from 'node:path';
import { loadSecret } from './config/secret.js';
import { openDatabase } from './models/core/database.js';
import { scopeOpener } from './models/core/Scope.js';
import { createRealtime } from './realtime.js';
import { createCodeDelivery } from './services/accounts/mail.js';
import { createLocalPushGateway } from './services/notifications.js';
import { SoonTasks } from './services/SoonTasks.js';

/** `parts` replaces `clock`, `deliverCode` or `pushGateway`, or sets `isDemo`. */
export async function createRuntime(settings, parts) {
  fs.mkdirSync(path.join(settings.dataDir, 'images'), { recursive: true, mode: 0o700 });
  const runtime = {
    settings,
    isDemo: false,
    clock: () => Date.now(),
    secret: loadSecret(settings.dataDir),
    database: await openDatabase(settings),
    deliverCode: createCodeDelivery(settings),
    soon: new SoonTasks(),
  };
  runtime.openScope = scopeOpener(runtime);
  runtime.realtime = createRealtime(runtime);
  runtime.pushGateway = createLocalPushGateway(runtime.realtime);
  return Object.assign(runtime, parts);
}
