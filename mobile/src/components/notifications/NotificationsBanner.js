import { useTranslation } from 'react-i18next';
import { canOpenSystemSettings, openSystemSettings } from '../../services/device/systemSettings';
import { Banner, IconButton } from '../common';

export function NotificationsBanner({ onClose }) {
  const { t } = useTranslation();
  return (
    <Banner icon="bell-off-outline" text={t('notifications.refused')}>
      {canOpenSystemSettings && (
        <IconButton
          label={t('common.openSettings')}
          icon="cog-outline"
          color="caution"
          onPress={openSystemSettings}
        />
      )}
      {onClose && (
        <IconButton label={t('common.close')} icon="close" color="caution" onPress={onClose} />
      )}
    </Banner>
  );
}
