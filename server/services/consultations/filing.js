// Copies messages into a condition record that links back to them.
import { Refusal } from '../../../rules/errors/index.js';
import { createRecord } from '../records.js';

const asText = ({ senderName, text, imageUrl, internal, withdrawnAt }) =>
  [
    `${senderName}:`,
    internal && '[note]',
    withdrawnAt && '[withdrawn]',
    text,
    imageUrl && '[image]',
  ]
    .filter(Boolean)
    .join(' ');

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
    body: [summary, ...lines.map(asText)].filter(Boolean).join('\n'),
    attachmentUrl: lines.find(({ imageUrl }) => imageUrl)?.imageUrl,
    origin: { kind: 'consultation', threadId, seq, summary, lines },
  });
}
