import { patchQuery, queryClient, reloadWhere } from '../../api/queryClient';
import { putMessage } from '../chat/messageCache';

export const reloadMessages = threadId =>
  reloadWhere((subject, params) => subject === 'messages' && params.threadId === threadId);

/** Puts a new or changed message into its thread, or reloads a thread that lacks more. */
export function putThreadMessage(message) {
  const { threadId, patientId, seq, broadcastId: needsQuote } = message;
  const key = ['messages', { threadId, patientId }];
  const pages = queryClient.getQueryData(key)?.pages ?? [];
  const newestSeq = pages[0]?.items[0]?.seq ?? 0;
  const isOlderThanLoaded = seq < pages.at(-1)?.items.at(-1)?.seq;
  if (!isOlderThanLoaded) putMessage(key, message);
  reloadWhere(
    (subject, params) =>
      subject === 'messages' &&
      params.threadId === threadId &&
      ('block' in params || seq > newestSeq + 1 || needsQuote),
  );
}

export function putConsultation(consultation) {
  patchQuery(['consultations', { threadId: consultation.id }], known =>
    known.revision > consultation.revision ? known : consultation,
  );
  reloadWhere((subject, params) => subject === 'consultations' && !params.threadId);
}

/** A thread as far as its inbox row tells, to draw while the rest loads. */
export function consultationFromInbox(threadId, userId) {
  const row = queryClient
    .getQueriesData({ queryKey: ['consultations'] })
    .flatMap(([, data]) => data?.pages?.flatMap(page => page.items) ?? [])
    .find(({ id }) => id === threadId);
  if (!row) return undefined;
  const { unreadCount: count, unreadFromSeq: fromSeq } = row;
  return { ...row, patientReadSeq: 0, unread: count ? { [userId]: { count, fromSeq } } : {} };
}
