import { SUBJECTS } from 'rules/subjects.js';
import { patchQuery, queriesOf, queryClient, reloadWhere } from '../../api/queryClient';
import { putMessage } from '../chat/messageCache';

export const reloadMessages = threadId =>
  reloadWhere(SUBJECTS.messages, params => params.threadId === threadId);

/** Puts a new or changed message into its cached thread, and reloads it if more is missing. */
export function putThreadMessage(message) {
  const { threadId, patientId, seq, broadcastId: needsQuote } = message;
  const key = [SUBJECTS.messages, { threadId, patientId }];
  const pages = queryClient.getQueryData(key)?.pages ?? [];
  const newestSeq = pages[0]?.items[0]?.seq ?? 0;
  const isOlderThanLoaded = seq < pages.at(-1)?.items.at(-1)?.seq;
  if (!isOlderThanLoaded) putMessage(key, message);
  reloadWhere(
    SUBJECTS.messages,
    params =>
      params.threadId === threadId && ('block' in params || seq > newestSeq + 1 || needsQuote),
  );
}

export function putConsultation(consultation) {
  patchQuery([SUBJECTS.consultations, { threadId: consultation.id }], known =>
    known.revision > consultation.revision ? known : consultation,
  );
  reloadWhere(SUBJECTS.consultations, params => !params.threadId);
}

/** A partial thread, made from its inbox row, to draw while the whole one loads. */
export function consultationFromInbox(threadId, userId) {
  const row = queryClient
    .getQueriesData(queriesOf(SUBJECTS.consultations))
    .flatMap(([, data]) => data?.pages?.flatMap(page => page.items) ?? [])
    .find(({ id }) => id === threadId);
  if (!row) return undefined;
  const { unreadCount: count, unreadFromSeq: fromSeq } = row;
  return { ...row, patientReadSeq: 0, unread: count ? { [userId]: { count, fromSeq } } : {} };
}
