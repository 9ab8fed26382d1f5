// Who has a thread on screen. The server only passes heartbeats on and phones let them expire,
// so it works the same with any number of server processes.

export async function announcePresence(scope, threadId, { status }) {
  await scope.consultations.requireAll([threadId]);
  const { id: userId, displayName: name } = scope.user;
  scope.emitToStudio('consultation:presence', { threadId, userId, name, status });
}
