import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';
import { draftSaved } from '../../store/drafts';

/** Reads and saves typed input that outlives its screen and a restart. An empty value clears it. */
export function useDraft(key) {
  const store = useStore();
  return {
    readDraft: useCallback(() => store.getState().drafts[key], [store, key]),
    saveDraft: useCallback(value => void store.dispatch(draftSaved({ key, value })), [store, key]),
  };
}

/** The key of a stored draft that begins with `start`, or else `start` itself. */
export function useDraftKey(start) {
  const store = useStore();
  const findKey = () => Object.keys(store.getState().drafts).find(key => key.startsWith(start));
  return useState(findKey)[0] ?? start;
}
