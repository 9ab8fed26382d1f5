// Everything a running server shares: settings, clock, database, sockets, mail and push.
import { prepareDataFolder } from './config/dataFolder.js';
import { fingerprintOf, loadSecret } from './config/secret.js';
import { openDatabase } from './models/core/database.js';
import { pairWithKey } from './models/core/keyPairing.js';
import { scopeOpener } from './models/core/Scope.js';
import { createRealtime } from './realtime.js';
import { createCodeDelivery, createMailer } from './services/accounts/mail.js';
import { DeferredTasks } from './services/common/DeferredTasks.js';
import { DERIVATIONS } from './services/derivedData.js';
import { createLocalPushGateway } from './services/notifications.js';
import { Attempts } from './services/outbox/Attempts.js';

/**
 * `parts` replaces `clock`, `deliverCode` or `pushGateway`, or sets `isDemo`. With
 * `isBesideServer`, the database is opened as it is, and a server may be running on it.
 */
export async function createRuntime(settings, { isBesideServer, ...parts } = {}) {
  prepareDataFolder(settings.dataDir);
  const secret = loadSecret(settings.dataDir);
  const sendMail = createMailer(settings);
  const runtime = {
    settings,
    isDemo: false,
    clock: () => Date.now(),
    secret,
    // Keeps clinics apart that share one Redis.
    clinicKey: `afib:${fingerprintOf(secret)}`,
    sendMail,
    deliverCode: createCodeDelivery(sendMail),
    attempts: new Attempts(),
    // Tells long tasks whether anyone else is using the server.
    callCount: 0,
    deferred: new DeferredTasks(),
    database: await openDatabase(settings, { isBesideServer }),

    async close() {
      await runtime.deferred.finish();
      await runtime.attempts.stop();
      await runtime.database.close();
      runtime.redis?.close();
    },
  };
  try {
    await runtime.database.writes.run(null, transaction => pairWithKey(transaction, secret));
    if (settings.redisUrl) {
      runtime.redis = await (await import('./config/redis.js')).connectRedis(settings.redisUrl);
    }
    runtime.openScope = scopeOpener(runtime, DERIVATIONS);
    runtime.realtime = await createRealtime(runtime);
  } catch (error) {
    await runtime.close();
    throw error;
  }
  runtime.pushGateway = createLocalPushGateway(runtime.realtime);
  return Object.assign(runtime, parts);
}
