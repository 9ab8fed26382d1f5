import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../services/feedback';
import { askBeforeClosing } from '../../services/page';

/**
 * Asks before unsaved input is left behind, and calls `onDiscard` if the user agrees. Returns
 * `leave(go)` for after a save: it runs `go`, or goes back, without asking.
 */
export function useLeaveGuard(hasUnsavedInput, onDiscard) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  useEffect(() => (hasUnsavedInput ? askBeforeClosing() : undefined), [hasUnsavedInput]);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await confirm({
        title: t('common.discardTitle'),
        message: t('common.discardHint'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDangerous: true,
      }));
    if (!mayLeave) return;
    if (!isSaved.current) onDiscard?.();
    navigation.dispatch(data.action);
  });

  return (go = navigation.goBack) => {
    isSaved.current = true;
    go();
  };
}
