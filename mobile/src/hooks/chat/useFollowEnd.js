// Keeps a list's end in view as it grows or loses room, but never at the cost of the message that
// it opened at or of an unseen one. FlashList's own following cannot be told to stop short.
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { geometryOf } from './listGeometry';

const SLACK = 24;
const END_SHARE = 0.2;

export function useFollowEnd(list, { startSeq, firstUnseenSeq, newestId, hasNewer }) {
  const [isAtEnd, setIsAtEnd] = useState(true);
  // `keptSeq` is not to be pushed off the top. `topSeq` was the first row in view.
  const state = useRef({ isFollowing: true, keptSeq: startSeq, topSeq: 0, offset: 0 }).current;

  function follow() {
    const now = state.isFollowing && geometryOf(list.current);
    if (!now) return;
    const kept = now.rows.find(({ seq }) => seq === state.keptSeq);
    if (!kept || kept.y >= now.endTop) return void list.current.scrollToEnd({ animated: false });
    list.current.scrollToOffset({ offset: kept.y, skipFirstItemOffset: false, animated: false });
    state.isFollowing = now.endTop - kept.y <= SLACK;
    setIsAtEnd(state.isFollowing);
  }

  const followArrival = useEffectEvent(() => {
    if (!state.isFollowing) return;
    if (state.topSeq) state.keptSeq = firstUnseenSeq >= state.topSeq ? firstUnseenSeq : undefined;
    // Meanwhile FlashList may scroll to keep its place, which is not the user leaving the end.
    const frame = requestAnimationFrame(() => {
      state.isFollowing = true;
      follow();
    });
    return () => cancelAnimationFrame(frame);
  });
  useLayoutEffect(() => followArrival(), [newestId]);

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const now = geometryOf(list.current);
    if (!now) return;
    const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
    state.topSeq = now.rows.find(({ y }) => y >= now.top - SLACK)?.seq ?? Infinity;
    if (hasNewer || (below > SLACK && contentOffset.y < state.offset)) {
      state.isFollowing = false;
    } else if (below <= SLACK && !state.isFollowing) {
      state.isFollowing = true;
      if (state.keptSeq < state.topSeq) state.keptSeq = undefined;
    }
    state.offset = contentOffset.y;
    setIsAtEnd(!hasNewer && below <= layoutMeasurement.height * END_SHARE);
  }

  function goToEnd() {
    Object.assign(state, { isFollowing: true, keptSeq: undefined });
    follow();
  }

  return { isAtEnd, follow, onScroll, goToEnd };
}
