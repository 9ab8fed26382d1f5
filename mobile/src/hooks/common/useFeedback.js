import { useLayoutEffect, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import { dismissFeedback, getFeedback, onFeedback } from '../../services/feedback';
import { selectStage } from '../../store/session';
import { useLockState } from '../lock/useLockState';

/** The toast and question to draw. Either may name a patient, so the lock or a new stage ends both. */
export function useFeedback() {
  const feedback = useSyncExternalStore(onFeedback, getFeedback);
  const store = useStore();
  const isLocked = useLockState() === 'locked';

  useLayoutEffect(() => {
    let stage = selectStage(store.getState());
    // At the change itself, not at the next render, so that a toast about the change is kept.
    const unsubscribe = store.subscribe(() => {
      const before = stage;
      stage = selectStage(store.getState());
      if (stage !== before) dismissFeedback();
    });
    return () => {
      unsubscribe();
      dismissFeedback();
    };
  }, [store]);

  const { toast, question } = feedback;
  useLayoutEffect(() => {
    if (isLocked && (toast || question)) dismissFeedback();
  }, [isLocked, toast, question]);

  return feedback;
}
