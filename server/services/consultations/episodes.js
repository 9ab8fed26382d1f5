// Closing divides a thread into episodes.
import { createUnderKey, replayOr } from '../common/idempotency.js';
import { resolveInThread } from '../concerns/resolving.js';
import { getRecord } from '../records.js';
import { fileToRecord } from './filing.js';
import { getConsultation, loadThread, recordEvent, shortened } from './threads.js';
import { refuseIfOvertaken } from './writing.js';

async function endEpisode(scope, thread, filed) {
  const first = await scope.messages.findOne(
    { threadId: thread.id, kind: 'message' },
    { where: ['seq > :closedSeq'], params: thread, orderBy: ['seq'] },
  );
  await scope.episodes.create({
    threadId: thread.id,
    patientId: thread.patientId,
    firstSeq: first.seq,
    opening: shortened(first.text),
    summary: filed?.summary ?? '',
    recordId: filed?.id,
    startedAt: first.sentAt,
    closedAt: scope.now(),
    closedByName: scope.user.displayName,
  });
  scope.changed(['episodes'], thread.patientId);
}

function fileOnce(scope, threadId, record) {
  const create = () => fileToRecord(scope, threadId, record);
  if (!record.id) return create();
  const key = { id: record.id, request: [threadId, record], replay: getRecord };
  return replayOr(scope, key, () => createUnderKey(scope, key, create));
}

/** A summary is filed even if a colleague closed the thread first. */
export async function closeThread(scope, threadId, { record, resolves, ...seen }) {
  const thread = await loadThread(scope, threadId);
  const isClosed = thread.state === 'closed';
  if (!isClosed) await refuseIfOvertaken(scope, thread, seen);
  const filed = record && (await fileOnce(scope, threadId, record));
  await resolveInThread(scope, thread, resolves);
  if (!isClosed) await endEpisode(scope, thread, filed);
  if (!isClosed || thread.claimedBy) {
    const changes = { closedSeq: thread.lastSeq + 1 };
    await recordEvent(scope, thread, { type: 'closed' }, { action: 'close', changes });
  }
  return getConsultation(scope, threadId);
}

export async function listEpisodes(scope, patientId, page) {
  await scope.patients.requireAll([patientId]);
  return scope.episodes.page(
    { match: { patientId }, orderBy: ['firstSeq'], descending: true },
    page,
  );
}
