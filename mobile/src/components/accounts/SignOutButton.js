import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../hooks/accounts/useAccount';
import { Button } from '../common';

export function SignOutButton() {
  const { t } = useTranslation();
  const { run, isPending } = useSignOut();
  return (
    <Button
      mode="text"
      isDangerous
      icon="logout"
      label={t('accounts.signOut')}
      isBusy={isPending}
      onPress={run}
    />
  );
}
