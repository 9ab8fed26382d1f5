import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useEdits } from '../offline/useEdits';

/** A sentence for each kind of work that exists only on this device, and that a wipe would lose. */
export function useUnsentWork() {
  const { t } = useTranslation();
  const edits = useEdits().length;
  const messages = useSelector(state => state.outbox.length);
  const drafts = useSelector(state => Object.keys(state.drafts).length);
  return [
    edits > 0 && t('offline.signOutEdits', { count: edits }),
    messages > 0 && t('offline.signOutMessages', { count: messages }),
    drafts > 0 && t('accounts.unsentDrafts', { count: drafts }),
  ].filter(Boolean);
}
