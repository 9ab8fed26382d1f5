// A conversation in a list: avatar, name and time, one line of preview, unread pill.
import { useTranslation } from 'react-i18next';
import { formatRecent } from '../../i18n/format';
import { Avatar, Badge, Card, Fill, Row, Text } from '../common';

/** Children are pills under the preview. */
export function ConversationRow({
  name,
  icon,
  detail,
  preview,
  at,
  unreadCount,
  onPress,
  children,
}) {
  const { t } = useTranslation();
  const isUnread = unreadCount > 0;
  return (
    <Card onPress={onPress}>
      <Row gap="smd">
        <Avatar name={name} icon={icon} />
        <Fill gap="xxs">
          <Row>
            <Fill>
              <Text variant={isUnread ? 'strong' : 'body'} numberOfLines={1}>
                {name}
              </Text>
            </Fill>
            {at && (
              <Text variant={isUnread ? 'tag' : 'caption'} color="muted">
                {formatRecent(at)}
              </Text>
            )}
          </Row>
          {detail && (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          )}
          <Row>
            <Fill>
              <Text
                variant={isUnread ? 'label' : 'detail'}
                color={isUnread ? 'text' : 'muted'}
                numberOfLines={1}
              >
                {preview}
              </Text>
            </Fill>
            <Badge count={unreadCount} label={t('consultations.unread', { count: unreadCount })} />
          </Row>
          {children && (
            <Row wraps gap="xs">
              {children}
            </Row>
          )}
        </Fill>
      </Row>
    </Card>
  );
}
