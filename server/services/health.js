/** Without Redis a server still reads and saves, so it stays ready and says what it lacks. */
export async function checkHealth(scope) {
  const { redis, isDemo } = scope.runtime;
  await scope.unscoped.studios.findOne({}, { columns: 'id' });
  return { status: redis && !redis.isUp ? 'redis_lost' : 'ok', demo: isDemo };
}
