import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { askBeforeClosing } from '../../services/device/page';
import { confirmDiscard } from '../../services/feedback';

/** Has the browser ask before unsaved input is lost with its tab, or to a reload. */
export function useClosingWarning(hasUnsavedInput) {
  useEffect(() => (hasUnsavedInput ? askBeforeClosing() : undefined), [hasUnsavedInput]);
}

/**
 * Asks before unsaved input is left behind, and calls `onDiscard` if the user agrees. Returns
 * `leave(go)` for after a save: it runs `go`, or goes back, without asking.
 */
export function useLeaveGuard(hasUnsavedInput, onDiscard) {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  useClosingWarning(hasUnsavedInput);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!isSaved.current) {
      if (!(await confirmDiscard())) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return (go = navigation.goBack) => {
    isSaved.current = true;
    go();
  };
}
