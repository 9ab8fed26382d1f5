// Who else has a thread on screen. Each phone repeats a heartbeat, and forgets those it stops hearing.
import throttle from 'lodash/throttle';
import { useEffect, useMemo, useRef, useState } from 'react';
import * as api from '../../api/consultations';
import { useMe } from '../accounts/useAccount';
import { useIsInFront } from '../common/useIsInFront';
import { useLiveEvent } from '../common/useLiveEvent';

const HEARTBEAT_MS = 10000;
const FORGET_AFTER_MS = 25000;
const TYPING_EVERY_MS = 3000;
const TYPING_LASTS_MS = 6000;

// A lost heartbeat is made up for by the next.
const announce = (threadId, status) =>
  void api.announcePresence(threadId, { status }).catch(() => {});

/** Announces the member while the thread is in front. Returns the others, as {userId, name, isTyping}. */
export function usePresence(threadId) {
  const me = useMe();
  const isInFront = useIsInFront();
  const heard = useRef(new Map());
  const [others, setOthers] = useState([]);

  function refresh() {
    const now = Date.now();
    setOthers(
      [...heard.current.values()]
        .filter(({ heardAt }) => now - heardAt < FORGET_AFTER_MS)
        .map(({ userId, name, typedAt }) => ({
          userId,
          name,
          isTyping: now - typedAt < TYPING_LASTS_MS,
        })),
    );
  }

  useLiveEvent('consultation:presence', ({ userId, name, status, ...event }) => {
    if (event.threadId !== threadId || userId === me.id) return;
    const heardAt = Date.now();
    const typedAt = status === 'typing' ? heardAt : heard.current.get(userId)?.typedAt;
    if (status === 'left') heard.current.delete(userId);
    else heard.current.set(userId, { userId, name, heardAt, typedAt });
    if (status === 'arrived' && isInFront) announce(threadId, 'viewing');
    refresh();
  });

  useLiveEvent('message:new', message => {
    const sender = message.threadId === threadId && heard.current.get(message.senderId);
    if (!sender) return;
    sender.typedAt = undefined;
    refresh();
  });

  const hasCompany = others.length > 0;
  useEffect(() => {
    if (!hasCompany) return;
    const timer = setInterval(refresh, 1000);
    return () => clearInterval(timer);
  }, [hasCompany]);

  useEffect(() => {
    if (!isInFront) return;
    announce(threadId, 'arrived');
    const timer = setInterval(() => announce(threadId, 'viewing'), HEARTBEAT_MS);
    return () => {
      clearInterval(timer);
      announce(threadId, 'left');
    };
  }, [threadId, isInFront]);

  return others;
}

/** Returns the function to call on each keystroke. */
export function useAnnounceTyping(threadId) {
  const announceTyping = useMemo(
    () => throttle(() => announce(threadId, 'typing'), TYPING_EVERY_MS, { trailing: false }),
    [threadId],
  );
  useEffect(() => announceTyping.cancel, [announceTyping]);
  return announceTyping;
}
