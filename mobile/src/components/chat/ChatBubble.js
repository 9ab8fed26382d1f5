import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../config/theme';
import { formatTime, joinDetails } from '../../i18n/format';
import { Icon, ProgressLine, Row, Text } from '../common';
import { Thumbnail } from '../images/Thumbnail';
import { SendFailure } from './SendFailure';

const LOOKS = {
  ours: { background: colors.primary, text: 'onPrimary', detail: 'onPrimaryMuted' },
  theirs: { background: colors.sand, text: 'text', detail: 'text' },
  note: { background: colors.cautionWash, border: colors.caution, text: 'text', detail: 'caution' },
  faint: { background: colors.card, text: 'muted', detail: 'muted' },
};

const STATUS_ICONS = { sending: 'clock-outline', sent: 'check', read: 'check-all' };

function DeliveryStatus({ status, color }) {
  const { t } = useTranslation();
  const icon = <Icon name={STATUS_ICONS[status]} size={sizes.iconSmall} color={color} />;
  return status === 'read' ? (
    <>
      {icon}
      <Text variant="caption" color={color}>
        {t('chat.read')}
      </Text>
    </>
  ) : (
    <View role="img" aria-label={t(`chat.${status}`)}>
      {icon}
    </View>
  );
}

/** `look` is ours, theirs, note or faint. Children go above the text. A failure shows with `onRetry`. */
export function ChatBubble({
  message,
  look,
  showsSender,
  isRead,
  numberOfLines,
  onPress,
  onLongPress,
  onRetry,
  onDiscard,
  children,
}) {
  const { t } = useTranslation();
  const { background, border, text, detail } = LOOKS[look];
  const { isUnsent, failure, imageUrl, picked } = message;
  const hasStatus = !failure && (isUnsent || look === 'ours');
  return (
    <View style={look === 'theirs' ? styles.left : styles.right}>
      {/* Pressing is a shortcut for what the screen also offers as buttons. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        onLongPress={onLongPress}
        style={[styles.bubble, { backgroundColor: background, borderColor: border ?? background }]}
      >
        {showsSender && (
          <Text variant="tag" color={detail}>
            {joinDetails(message.senderName, message.senderTitle)}
          </Text>
        )}
        {children}
        {(imageUrl || picked) && (
          <Thumbnail url={picked?.url ?? imageUrl} onLongPress={onLongPress} />
        )}
        {picked && !failure && (
          <View style={styles.progress}>
            <ProgressLine label={t('images.uploading')} progress={message.progress ?? 0} />
          </View>
        )}
        {Boolean(message.text) && (
          <Text
            color={text}
            numberOfLines={numberOfLines}
            selectable={!onLongPress && !onPress}
            style={Boolean(message.withdrawnAt) && styles.withdrawn}
          >
            {message.text}
          </Text>
        )}
        <Row gap="xs" style={styles.footer}>
          <Text variant="caption" color={detail}>
            {formatTime(message.sentAt)}
          </Text>
          {hasStatus && (
            <DeliveryStatus
              status={isUnsent ? 'sending' : isRead ? 'read' : 'sent'}
              color={detail}
            />
          )}
        </Row>
      </Pressable>
      {failure && onRetry && (
        <SendFailure message={message} onRetry={onRetry} onDiscard={onDiscard} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '75%',
    gap: space.xs,
    paddingHorizontal: space.smd,
    paddingVertical: space.sm,
    borderRadius: radius.bubble,
    borderWidth: sizes.line,
    borderStyle: 'dashed',
    cursor: 'auto',
  },
  progress: { padding: space.xxs, borderRadius: radius.round, backgroundColor: colors.divider },
  withdrawn: { textDecorationLine: 'line-through' },
  footer: { justifyContent: 'flex-end' },
});
