// A thread's messages, and the means to add to them.
import { useMemo } from 'react';
import { SUBJECTS } from 'rules/subjects.js';
import * as api from '../../api/consultations';
import { useMessagePages } from '../chat/useMessagePages';
import { useOutbox } from '../chat/useOutbox';
import { putThreadMessage, reloadMessages } from './threadCache';

export const isHeld = ({ failure }) => failure?.code === 'thread_changed';

async function deliver({
  roomId,
  id,
  kind,
  text,
  imageUrl,
  lastSeenSeq,
  lastSeenMessageId,
  resolves,
}) {
  try {
    return await (kind === 'note'
      ? api.addNote(roomId, { id, text })
      : api.sendReply(roomId, { id, text, imageUrl, lastSeenSeq, lastSeenMessageId, resolves }));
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
  const query = useMessagePages(SUBJECTS.messages, { threadId, patientId }, block, page =>
    api.listMessages(threadId, page),
  );
  const newestSeq = useMemo(() => newestSeqOf(query.data), [query.data]);
  const outbox = useOutbox(threadId, query.data, {
    deliver,
    cacheMessage: putThreadMessage,
    patientId,
  });
  return { query, newestSeq, ...outbox };
}
