import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  useIsBatteryOptimised,
  useOwnDuty,
  useStayReachable,
} from '../../hooks/notifications/useStayReachable';
import { openBatterySettings } from '../../services/push/foregroundService';
import { Banner, Button, Card, Text } from '../common';
import { SwitchRow } from '../forms';

export function StayReachableCard() {
  const { t } = useTranslation(undefined, { keyPrefix: 'notifications.reachable' });
  const [isOn, setIsOn] = useStayReachable();
  const hasFailed = useSelector(({ connection }) => connection.hasServiceFailed);
  const isBatteryOptimised = useIsBatteryOptimised();
  const { isOnDuty } = useOwnDuty();
  return (
    <Card gap="sm">
      <SwitchRow label={t('title')} value={isOn} onChange={setIsOn} />
      <Text variant="detail" color="muted">
        {t(isOn ? 'hintWhileOn' : 'hint')}
      </Text>
      {!isOn && isOnDuty && <Banner icon="bell-alert-outline" text={t('onDuty')} />}
      {isOn && hasFailed && <Banner tone="danger" icon="alert-circle-outline" text={t('failed')} />}
      {isOn && isBatteryOptimised && (
        <>
          <Banner icon="battery-alert-variant-outline" text={t('battery')} />
          <Button mode="outlined" label={t('openBattery')} onPress={openBatterySettings} />
        </>
      )}
    </Card>
  );
}
