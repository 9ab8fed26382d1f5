import { useTranslation } from 'react-i18next';
import { Pill, ProgressLine, Row, Stack } from '../common';

export function DeliveryProgress({ broadcast }) {
  const { t } = useTranslation();
  const { recipientCount, deliveredCount, confirmedCount, notReachedCount } = broadcast;
  const pill = (name, count, look) => (
    <Pill tone="primary" {...look} label={t(`broadcasts.counts.${name}`, { count })} />
  );
  return (
    <Stack gap="sm">
      <ProgressLine
        label={t('broadcasts.progress')}
        progress={deliveredCount / Math.max(1, recipientCount)}
      />
      <Row wraps gap="xs">
        {pill('sent', recipientCount, { icon: 'send', tone: 'muted' })}
        {pill('delivered', deliveredCount, { icon: 'check' })}
        {pill('read', broadcast.readCount, { icon: 'check-all' })}
        {(broadcast.asksConfirmation || confirmedCount > 0) &&
          pill('confirmed', confirmedCount, { icon: 'check-decagram' })}
        {broadcast.state === 'sent' &&
          notReachedCount > 0 &&
          pill('notReached', notReachedCount, { icon: 'phone-alert-outline', tone: 'caution' })}
      </Row>
    </Stack>
  );
}
