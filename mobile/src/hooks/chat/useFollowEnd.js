// Keeps a list's end in view as it grows or loses room, but never at the cost of the message that
// it opened at or of an unseen one. FlashList's own following cannot be told to stop short.
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { geometryOf } from './listGeometry';

const SLACK = 24;
const END_SHARE = 0.2;
// For 100 ms after loading, FlashList repeats its initial scroll, at times to an outdated offset.
const OPENING_MS = 150;

export function useFollowEnd(list, { startSeq, firstUnseenSeq, newest, hasNewer }) {
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [isLoaded, setIsLoaded] = useState(false);
  const [newestAtOpening] = useState(newest.seq);
  // `keptSeq` is not to be pushed off the top. Rows before `topSeq` begin above it.
  const state = useRef({ isFollowing: false, keptSeq: startSeq, topSeq: 0, offset: 0 }).current;

  /** As far down as leaves `keptSeq` in view. */
  function scrollDown() {
    const now = geometryOf(list.current);
    const kept = now?.rows.find(({ seq }) => seq === state.keptSeq);
    state.isFollowing = !kept || now.endTop - kept.y <= SLACK;
    setIsAtEnd(state.isFollowing);
    if (!now) return;
    // Not scrollToEnd, which acts later, when more may have arrived.
    const offset = kept?.y ?? now.endTop;
    list.current.scrollToOffset({ offset, skipFirstItemOffset: false, animated: false });
  }

  const finishOpening = useEffectEvent(() => {
    state.isOpen = true;
    scrollDown();
  });
  useEffect(() => {
    if (!isLoaded) return;
    // The second timer waits for those that FlashList set while the first was due.
    let timer = setTimeout(() => (timer = setTimeout(() => finishOpening())), OPENING_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  const followArrival = useEffectEvent(() => {
    if (!state.isOpen && firstUnseenSeq > newestAtOpening) state.keptSeq ??= firstUnseenSeq;
    if (!state.isOpen || !(state.isFollowing || state.frame)) return;
    state.keptSeq = firstUnseenSeq >= state.topSeq ? firstUnseenSeq : undefined;
    // Until then FlashList may scroll to keep its place, which is not the user leaving the end.
    state.frame ??= requestAnimationFrame(() => {
      state.frame = undefined;
      scrollDown();
    });
  });
  useLayoutEffect(() => followArrival(), [newest.id]);

  function onResize() {
    const now = state.isOpen && state.isFollowing && !state.frame && geometryOf(list.current);
    if (!now) return;
    const isPassed = ({ seq, y }) => seq === state.keptSeq && y < now.top - SLACK;
    if (now.rows.some(isPassed)) state.keptSeq = undefined;
    scrollDown();
  }

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const now = geometryOf(list.current);
    if (!now) return;
    const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (below <= SLACK) state.isFollowing = !hasNewer;
    else if (contentOffset.y < state.offset) state.isFollowing = false;
    state.offset = contentOffset.y;
    state.topSeq = (now.rows.findLast(({ y }) => y < now.top - SLACK)?.seq ?? 0) + 1;
    setIsAtEnd(!hasNewer && below <= layoutMeasurement.height * END_SHARE);
  }

  function goToEnd() {
    state.keptSeq = undefined;
    scrollDown();
  }

  return { isAtEnd, onLoad: () => setIsLoaded(true), onResize, onScroll, goToEnd };
}
