import { useTranslation } from 'react-i18next';
import { useAppLockSetting, useOwnerCheck } from '../../hooks/lock/useAppLock';
import { canLockApp } from '../../services/device/biometrics';
import { confirm } from '../../services/feedback';
import { ListItem } from '../common';
import { SwitchRow } from '../forms';

export function AppLockSwitch() {
  const { t } = useTranslation();
  const [isOn, setIsOn] = useAppLockSetting();
  const checkOwner = useOwnerCheck();
  if (!canLockApp) return <ListItem title={t('lock.title')} detail={t('lock.phonesOnly')} />;

  // Trying it first shows that the user will be able to get back in.
  async function canGetBackIn() {
    const outcome = await checkOwner();
    if (outcome !== 'unavailable') return outcome === 'passed';
    return confirm({
      title: t('lock.turnOnTitle'),
      message: t('lock.unavailable'),
      confirmLabel: t('lock.turnOn'),
    });
  }

  return (
    <SwitchRow
      label={t('lock.title')}
      detail={t('lock.hint')}
      value={isOn}
      onChange={async isWanted => setIsOn(isWanted && (await canGetBackIn()))}
    />
  );
}
