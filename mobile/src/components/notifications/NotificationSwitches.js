import { useTranslation } from 'react-i18next';
import { NOTIFICATION_TOPICS } from 'rules/schemas/accounts.js';
import { useMe, useUpdateMe } from '../../hooks/accounts/useAccount';
import { hasForegroundService } from '../../services/push/foregroundService';
import { Card, Text } from '../common';
import { SwitchRow } from '../forms';
import { StayReachableCard } from './StayReachableCard';

export function NotificationSwitches() {
  const { t } = useTranslation();
  const { notifications } = useMe();
  const { run } = useUpdateMe();
  return (
    <>
      <Card title={t('notifications.title')} gap="xs">
        {NOTIFICATION_TOPICS.map(topic => (
          <SwitchRow
            key={topic}
            label={t(`notifications.topics.${topic}`)}
            value={notifications[topic]}
            onChange={isOn => run({ notifications: { [topic]: isOn } })}
          />
        ))}
        <Text variant="detail" color="muted">
          {t('notifications.hint')}
        </Text>
      </Card>
      {hasForegroundService && <StayReachableCard />}
    </>
  );
}
