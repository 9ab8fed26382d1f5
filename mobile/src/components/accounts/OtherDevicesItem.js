import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../config/theme';
import { useSignOutOthers } from '../../hooks/accounts/useAccount';
import { confirm, toast, toastError } from '../../services/feedback';
import { ListItem } from '../common';

export function OtherDevicesItem() {
  const { t } = useTranslation();
  const { attempt, isPending } = useSignOutOthers();

  async function signOutOthers() {
    const question = {
      title: t('settings.otherDevices.title'),
      message: t('settings.otherDevices.hint'),
      confirmLabel: t('settings.otherDevices.confirm'),
      isDangerous: true,
    };
    if (await confirm(question)) {
      attempt().then(() => toast(t('settings.otherDevices.done')), toastError);
    }
  }

  return (
    <ListItem
      icon="cellphone-remove"
      title={t('settings.otherDevices.label')}
      detail={t('settings.otherDevices.detail')}
      right={isPending && <ActivityIndicator color={colors.primary} aria-hidden />}
      disabled={isPending}
      onPress={signOutOthers}
    />
  );
}
