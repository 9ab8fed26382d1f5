import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { discardEdit } from '../../services/edits/queue';
import { confirm } from '../../services/feedback';
import { lossReported, selectEdits } from '../../store/edits';

export const useEdits = () => useSelector(selectEdits);

export function useDiscardEdit() {
  const { t } = useTranslation();
  return async edit => {
    const question = {
      title: t('offline.discardTitle'),
      message: t('offline.discardHint'),
      confirmLabel: t('common.discard'),
      isDangerous: true,
    };
    if (await confirm(question)) await discardEdit(edit);
  };
}

/** How many edits went with the user's removal from a studio, and the function that dismisses it. */
export function useLostEdits() {
  const dispatch = useDispatch();
  return [
    useSelector(({ session, edits }) => (session.user ? edits.lostCount : 0)),
    () => dispatch(lossReported(0)),
  ];
}
