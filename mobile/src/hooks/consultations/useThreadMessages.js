// A thread's messages, and the means to add to them.
import { useMemo } from 'react';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/consultations';
import { useOutbox } from '../chat/useOutbox';
import { usePagedQuery } from '../common/usePagedQuery';
import { putThreadMessage, reloadMessages } from './threadCache';

const PAGE_SIZE = 50;

// A thread's seqs have no gaps, so a page can be named by its first one.
const pagesFrom = (threadId, block) => ({
  initialPageParam: block,
  queryFn: ({ pageParam: first }) =>
    api.listMessages(threadId, { fromSeq: Math.max(first, 0), toSeq: first + PAGE_SIZE - 1 }),
  getNextPageParam: (_page, _pages, first) => (first > 1 ? first - PAGE_SIZE : null),
  getPreviousPageParam: ({ items }, _pages, first) =>
    items[0]?.seq === first + PAGE_SIZE - 1 ? first + PAGE_SIZE : null,
  gcTime: 0,
});

/** The first seq of a page around an old message, or undefined if the newest page has it. */
export const blockAround = (seq, lastSeq) =>
  seq <= lastSeq - PAGE_SIZE / 2 ? seq - PAGE_SIZE / 2 : undefined;

export const isHeld = ({ failure }) => failure?.code === 'thread_changed';

async function deliver({ roomId, id, kind, text, imageUrl, lastSeenSeq }) {
  try {
    return await (kind === 'note'
      ? api.addNote(roomId, { id, text })
      : api.sendReply(roomId, { id, text, imageUrl, lastSeenSeq }));
  } catch (failure) {
    // The user has to see the newer message before choosing "send anyway".
    if (isHeld({ failure })) await reloadMessages(roomId);
    throw failure;
  }
}

/** The highest seq before any gap that a missed event has left. */
function newestSeqOf(newestFirst = []) {
  const oldestFirst = [...newestFirst].reverse();
  return oldestFirst.find(({ seq }, at) => oldestFirst[at + 1]?.seq !== seq + 1)?.seq ?? 0;
}

/** With a `block`, the list starts at that part of the thread rather than at its end. */
export function useThreadMessages({ id: threadId, patientId }, block) {
  const isOld = block !== undefined;
  const query = usePagedQuery(
    SUBJECTS.messages,
    { threadId, patientId, ...(isOld && { block }) },
    ({ cursor }) => api.listMessages(threadId, { cursor }),
    isOld && pagesFrom(threadId, block),
  );
  const newestSeq = useMemo(() => newestSeqOf(query.data), [query.data]);
  const outbox = useOutbox(threadId, query.data, {
    deliver,
    cacheMessage: putThreadMessage,
    patientId,
  });
  return { query, newestSeq, ...outbox };
}
