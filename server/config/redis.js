// The two Redis connections that join several servers. Neither queues commands while Redis is
// away: they fail at once, and the connection keeps trying to come back.
import { EventEmitter } from 'node:events';
import { createClient } from 'redis';
import { logger } from './logger.js';
import { SetupError } from './settings.js';

const RETRY_MS = 500;
const PING_MS = 2000;
const SILENCE_MS = 10000;

/** The result emits `lost` and `back`. */
export async function connectRedis(url) {
  const redis = Object.assign(new EventEmitter(), { isUp: false });
  let hasStarted = false;
  const clients = ['commands', 'subscriber'].map(role => {
    redis[role] = createClient({
      url,
      disableOfflineQueue: true,
      pingInterval: PING_MS,
      socket: { socketTimeout: SILENCE_MS, reconnectStrategy: () => hasStarted && RETRY_MS },
    });
    return redis[role].on('ready', noteState).on('error', noteState);
  });

  function noteState() {
    const isUp = clients.every(client => client.isReady);
    if (isUp === redis.isUp) return;
    redis.isUp = isUp;
    if (!hasStarted) return;
    logger.warn(isUp ? 'Redis is back' : 'Redis is lost');
    redis.emit(isUp ? 'back' : 'lost');
  }

  redis.close = () => clients.filter(({ isOpen }) => isOpen).forEach(client => client.destroy());

  try {
    for (const client of clients) await client.connect();
    await redis.commands.ping();
  } catch (error) {
    redis.close();
    throw new SetupError(
      `Cannot reach Redis (${error.message || error.code}). Start it, or check REDIS_URL.`,
    );
  }
  hasStarted = true;
  return redis;
}
