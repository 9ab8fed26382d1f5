import { useTranslation } from 'react-i18next';
import { useUnsentWork } from '../../hooks/accounts/useUnsentWork';
import { confirm } from '../../services/feedback';
import { signOut } from '../../services/session';
import { Button } from '../common';

export function SignOutButton() {
  const { t } = useTranslation();
  const losses = useUnsentWork();

  async function askAndSignOut() {
    const question = {
      title: t('offline.signOutTitle'),
      message: [...losses, t('offline.signOutHint')].join('\n'),
      confirmLabel: t('accounts.signOut'),
      cancelLabel: t('offline.staySignedIn'),
      isDangerous: true,
    };
    if (losses.length === 0 || (await confirm(question))) signOut();
  }

  return (
    <Button
      mode="text"
      isDangerous
      icon="logout"
      label={t('accounts.signOut')}
      onPress={askAndSignOut}
    />
  );
}
