// Carries live events between servers through Redis. Events that Redis misses are not replayed.
// Instead every connection is dropped, since an app that reconnects is admitted afresh and reloads.
import { createAdapter } from '@socket.io/redis-adapter';

/** The adapter never looks at a command's outcome, so a failed one would end the process. */
const ignoringFailures = client =>
  new Proxy(client, {
    get:
      (_, method) =>
      (...args) =>
        client[method](...args)?.catch?.(() => {}),
  });

export async function relayThrough(io, redis, key) {
  const dropConnections = () =>
    Object.values(io.engine?.clients ?? {}).forEach(client => client.close());
  io.adapter(
    createAdapter(ignoringFailures(redis.commands), ignoringFailures(redis.subscriber), { key }),
  );
  io.on('events missed', dropConnections);
  redis.on('lost', dropConnections);
  // The others may have kept Redis, and so not know that they missed this server's events.
  redis.on('back', () => io.serverSideEmit('events missed'));
  // Answered only after the adapter's subscriptions are in place.
  await redis.subscriber.ping();
}
