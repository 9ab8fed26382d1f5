import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { canOpenSystemSettings, openSystemSettings } from '../../services/systemSettings';
import { settingsChanged } from '../../store/settings';
import { Banner, IconButton } from '../common';

export function NotificationsBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  if (useSelector(state => state.settings.isPushBannerClosed)) return null;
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
      <IconButton
        label={t('common.close')}
        icon="close"
        color="caution"
        onPress={() => dispatch(settingsChanged({ isPushBannerClosed: true }))}
      />
    </Banner>
  );
}
