// Copies messages into a condition record that links back to them.
import { Refusal } from '../../../rules/errors/index.js';
import { createRecord } from '../records.js';
import { filedText } from './filedText.js';

export async function fileToRecord(scope, threadId, { id, type, summary, messageIds }) {
  const thread = await scope.consultations.get(threadId);
  const lines = await scope.messages.findAll(
    { threadId, id: messageIds, kind: ['message', 'note'] },
    { columns: 'seq, internal, senderName, text, imageUrl, withdrawnAt, sentAt', orderBy: ['seq'] },
  );
  if (lines.length < messageIds.length) throw new Refusal('not_found', { field: 'messageIds' });
  const seq = lines[0]?.seq ?? thread.lastSeq;
  return createRecord(scope, thread.patientId, {
    id,
    type,
    date: scope.today(),
    attachmentUrl: lines.find(({ imageUrl }) => imageUrl)?.imageUrl,
    ...filedText({ kind: 'consultation', threadId, seq, summary, lines }),
  });
}

/** Marks the copies of a reply that was filed before it was withdrawn. */
export async function markFiledCopies(scope, { patientId, seq, withdrawnAt }) {
  const records = await scope.records.findAll(
    { patientId },
    { columns: 'id, origin', where: ['origin IS NOT NULL'] },
  );
  const isCopy = line => line.seq === seq;
  for (const record of records) {
    const { origin } = record;
    if (origin.kind !== 'consultation' || !origin.lines.some(isCopy)) continue;
    const lines = origin.lines.map(line => (isCopy(line) ? { ...line, withdrawnAt } : line));
    await scope.records.save(record, filedText({ ...origin, lines }));
    scope.changed(['records'], patientId);
  }
}
