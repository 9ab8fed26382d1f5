import { useTranslation } from 'react-i18next';
import { formatDayAndTime, joinDetails } from '../../i18n/format';
import { Card, Pill, Row, Text } from '../common';

export function BroadcastCard({ broadcast }) {
  const { t } = useTranslation();
  const { text, senderName, sentAt, audience, recipientCount, deliveredCount, readCount } =
    broadcast;
  return (
    <Card role="article">
      <Text variant="detail" color="muted">
        {joinDetails(formatDayAndTime(sentAt), senderName, t(`audiences.types.${audience.type}`))}
      </Text>
      <Text>{text}</Text>
      <Row wraps gap="xs">
        <Pill icon="send" label={t('broadcasts.counts.sent', { count: recipientCount })} />
        <Pill
          tone="primary"
          icon="check"
          label={t('broadcasts.counts.delivered', { count: deliveredCount })}
        />
        <Pill
          tone="primary"
          icon="check-all"
          label={t('broadcasts.counts.read', { count: readCount })}
        />
      </Row>
    </Card>
  );
}
