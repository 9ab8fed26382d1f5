import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTime, joinDetails } from '../../i18n/format';
import { MessageBubble } from '../chat/MessageBubble';
import { Pill, Row, Text } from '../common';

/** One message, staff note or event of a thread. */
export const ThreadEntry = memo(function Entry({ message, ...actions }) {
  const { t } = useTranslation();
  const { kind, event, senderKind, senderName, sentAt } = message;
  if (kind === 'event') {
    return (
      <Text variant="caption" color="muted" isCentered>
        {joinDetails(
          t(`consultations.events.${event.type}`, { ...event, by: senderName }),
          formatTime(sentAt),
        )}
      </Text>
    );
  }
  if (kind === 'note') {
    return (
      <MessageBubble message={message} look="note" showsSender {...actions}>
        <Row>
          <Pill icon="lock-outline" label={t('consultations.staffOnly')} />
        </Row>
      </MessageBubble>
    );
  }
  const isStaff = senderKind === 'staff';
  return (
    <MessageBubble
      message={message}
      look={isStaff ? 'ours' : 'theirs'}
      showsSender={isStaff}
      {...actions}
    />
  );
});
