import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useSignOut } from '../../hooks/accounts/useAccount';
import { useEdits } from '../../hooks/offline/useEdits';
import { confirm } from '../../services/feedback';
import { Button } from '../common';

export function SignOutButton() {
  const { t } = useTranslation();
  const { run, isPending } = useSignOut();
  const edits = useEdits().length;
  const messages = useSelector(state => state.outbox.length);

  async function signOut() {
    const losses = [
      edits > 0 && t('offline.signOutEdits', { count: edits }),
      messages > 0 && t('offline.signOutMessages', { count: messages }),
    ].filter(Boolean);
    const question = {
      title: t('offline.signOutTitle'),
      message: [...losses, t('offline.signOutHint')].join('\n'),
      confirmLabel: t('accounts.signOut'),
      cancelLabel: t('offline.staySignedIn'),
      isDangerous: true,
    };
    if (losses.length === 0 || (await confirm(question))) run();
  }

  return (
    <Button
      mode="text"
      isDangerous
      icon="logout"
      label={t('accounts.signOut')}
      isBusy={isPending}
      onPress={signOut}
    />
  );
}
