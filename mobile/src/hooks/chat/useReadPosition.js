// How far the member has read in the conversation on screen: up to the first message for them that
// they have not seen, whatever they have seen after it.
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import { useEffect, useMemo, useState } from 'react';

const RETRY_MS = 3000;

/**
 * `unread` is the server's {fromSeq, count}, if any. `isForMe` picks the messages that it counts.
 * The result goes to MessageList, which reports what is on screen.
 */
export function useReadPosition({ unread, lastSeq, messages, isForMe, markRead }) {
  const [seenSeqs, setSeenSeqs] = useState(() => new Set());
  const [view, setView] = useState({ furthestSeq: 0, wholeSeqs: [] });
  const [readSeq, setReadSeq] = useState(0);
  const [firstNewSeq, setFirstNewSeq] = useState(null);
  const bySeq = useMemo(() => keyBy(messages, 'seq'), [messages]);

  // A message can arrive before the server says that it is unread.
  const fromSeq = unread?.fromSeq ?? lastSeq + 1;
  const isUnread = message =>
    message.seq >= fromSeq &&
    !seenSeqs.has(message.seq) &&
    (message.seq === unread?.fromSeq || Boolean(isForMe(message)));

  /** A message that is not loaded may be unread, so it ends the run too. */
  function endOfReadRun(alsoSeen = []) {
    const isRead = seq =>
      seenSeqs.has(seq) || alsoSeen.includes(seq) || (bySeq[seq] && !isUnread(bySeq[seq]));
    let seq = Math.max(fromSeq - 1, readSeq);
    while (isRead(seq + 1)) seq += 1;
    return seq;
  }

  const nextSeq = endOfReadRun() + 1;
  const readNow = Math.min(nextSeq - 1, view.furthestSeq);
  if (readNow > readSeq) setReadSeq(readNow);

  const seqToReport = unread && readSeq >= fromSeq && readSeq;
  useEffect(() => {
    if (!seqToReport) return;
    let isWanted = true;
    // Until one gets through the conversation stays unread, which is the safe side.
    const report = () =>
      isWanted && markRead({ seq: seqToReport }).catch(() => setTimeout(report, RETRY_MS));
    report();
    return () => void (isWanted = false);
  }, [seqToReport, markRead]);

  const unseenCount = Math.max(
    (unread?.count ?? 0) - [...seenSeqs].filter(seq => seq >= fromSeq).length,
    messages.filter(isUnread).length,
  );
  const firstUnseenSeq = unseenCount > 0 ? nextSeq : undefined;
  if (firstUnseenSeq && !firstNewSeq) setFirstNewSeq(firstUnseenSeq);

  const noteSeen = seqs => seqs.length > 0 && setSeenSeqs(known => new Set([...known, ...seqs]));

  return {
    isUnread,
    unseenCount,
    firstUnseenSeq,
    /** For a reply: what is on screen as its sender writes counts, however briefly it has been. */
    seenSeq: Math.min(endOfReadRun(view.wholeSeqs), view.furthestSeq),
    /** Where the line above the new messages goes. It stays while they are read. */
    firstNewSeq,
    /** Sending scrolls on, and must not turn what its sender had in view into unread above. */
    noteSent() {
      noteSeen(view.wholeSeqs);
      setFirstNewSeq(null);
    },
    noteSeen,
    noteView({ lastSeq: bottomSeq, wholeSeqs }) {
      const next = { furthestSeq: Math.max(view.furthestSeq, bottomSeq), wholeSeqs };
      if (!isEqual(next, view)) setView(next);
    },
  };
}
