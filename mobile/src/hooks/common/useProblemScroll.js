// After a failed save, scrolls a page's first marked field into view, with its message.
import minBy from 'lodash/minBy';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { createEmitter } from '../../api/emitter';
import { space } from '../../config/theme';

// Long enough for the footer's banner to appear and the keyboard to open, which shrink the page.
const SETTLING_MS = 1000;

const failures = createEmitter();

export const revealProblems = () => failures.emit('failed');

export const MarkedFields = createContext(new Set());

/** A ref for the view of a field, which is known to its page while it `hasProblem`. */
export function useMarkedField(hasProblem) {
  const marked = useContext(MarkedFields);
  const ref = useRef(null);
  useEffect(() => {
    if (hasProblem) marked.add(ref);
    return () => void marked.delete(ref);
  }, [marked, hasProblem]);
  return ref;
}

const measure = view =>
  new Promise(resolve =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );

/** The props of the page's ScrollView, and the value of its MarkedFields. */
export function useProblemScroll() {
  const [{ marked, props, onFailure }] = useState(() => {
    const fields = new Set();
    const page = { view: null, offset: 0, revealsUntil: 0 };

    async function reveal() {
      if (fields.size === 0 || !page.view || Date.now() > page.revealsUntil) return;
      const views = [page.view.getNativeScrollRef(), ...[...fields].map(ref => ref.current)];
      const [frame, ...boxes] = await Promise.all(views.map(measure));
      const { top, bottom } = minBy(boxes, 'top');
      // The message is at the field's foot, so that goes first if the whole does not fit.
      const distance = Math.max(
        bottom + space.md - frame.bottom,
        Math.min(0, top - space.md - frame.top),
      );
      if (distance) page.view?.scrollTo({ y: page.offset + distance, animated: false });
    }

    return {
      marked: fields,
      onFailure() {
        page.revealsUntil = Date.now() + SETTLING_MS;
        requestAnimationFrame(reveal);
      },
      props: {
        ref: view => void (page.view = view),
        onScroll: ({ nativeEvent }) => void (page.offset = nativeEvent.contentOffset.y),
        scrollEventThrottle: 16,
        onLayout: reveal,
        onContentSizeChange: reveal,
      },
    };
  });
  useEffect(() => failures.on('failed', onFailure), [onFailure]);
  return { marked, props };
}
