export async function checkHealth(scope) {
  await scope.studios.findOne({}, { columns: 'id' });
  return { status: 'ok', demo: scope.runtime.isDemo };
}
