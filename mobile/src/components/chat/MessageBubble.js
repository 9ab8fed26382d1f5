import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../config/theme';
import { formatTime, joinDetails } from '../../i18n/format';
import { Icon, Row, Text } from '../common';
import { Thumbnail } from '../images/Thumbnail';
import { SendFailure } from './SendFailure';

const LOOKS = {
  ours: { background: colors.primary, text: 'onPrimary', detail: 'onPrimaryMuted' },
  theirs: { background: colors.sand, text: 'text', detail: 'text' },
  note: { background: colors.cautionWash, text: 'text', detail: 'caution' },
};

/** `look` is ours, theirs or note. Children go above the text. */
export function MessageBubble({ message, look, showsSender, onRetry, onDiscard, children }) {
  const { t } = useTranslation();
  const { background, text, detail } = LOOKS[look];
  const { isUnsent, failure } = message;
  return (
    <View style={look === 'theirs' ? styles.left : styles.right}>
      <View style={[styles.bubble, { backgroundColor: background }]}>
        {showsSender && (
          <Text variant="tag" color={detail}>
            {joinDetails(message.senderName, message.senderTitle)}
          </Text>
        )}
        {children}
        {message.imageUrl && <Thumbnail url={message.imageUrl} />}
        {Boolean(message.text) && (
          <Text color={text} selectable>
            {message.text}
          </Text>
        )}
        <Row gap="xs" style={styles.footer}>
          <Text variant="caption" color={detail}>
            {formatTime(message.sentAt)}
          </Text>
          {look === 'ours' && !failure && (
            <View role="img" aria-label={t(isUnsent ? 'chat.sending' : 'chat.sent')}>
              <Icon
                name={isUnsent ? 'clock-outline' : 'check'}
                size={sizes.iconSmall}
                color={detail}
              />
            </View>
          )}
        </Row>
      </View>
      {failure && <SendFailure message={message} onRetry={onRetry} onDiscard={onDiscard} />}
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
  },
  footer: { justifyContent: 'flex-end' },
});
