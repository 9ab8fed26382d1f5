import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useAppLockSetting } from '../../hooks/lock/useAppLock';
import { confirm } from '../../services/feedback';
import { SwitchRow } from '../forms';

export function AppLockSwitch() {
  const { t } = useTranslation();
  const { isOn, turnOn, turnOff } = useAppLockSetting();
  const acceptsCodesOnly = () =>
    confirm({
      title: t('lock.turnOnTitle'),
      message: t('lock.unavailable'),
      confirmLabel: t('lock.turnOn'),
    });

  return (
    <SwitchRow
      label={t('lock.title')}
      detail={Platform.OS === 'web' ? t('lock.browserHint') : t('lock.hint')}
      value={isOn}
      onChange={isWanted => (isWanted ? turnOn(acceptsCodesOnly) : turnOff())}
    />
  );
}
