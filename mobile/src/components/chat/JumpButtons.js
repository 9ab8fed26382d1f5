// The buttons that float over a conversation.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { maxScales, sizes, space } from '../../config/theme';
import { Badge, Button, IconButton } from '../common';

export const UNREAD_ABOVE_HEIGHT = space.xs + sizes.touch;

export function UnreadAbove({ count, onPress }) {
  const { t } = useTranslation();
  return (
    <View style={styles.top}>
      <Button
        isDangerous
        icon="chevron-double-up"
        label={t('chat.unreadAbove', { count })}
        maxScale={maxScales.header}
        onPress={onPress}
      />
    </View>
  );
}

export function ToLatest({ unreadCount: count, onPress }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bottom}>
      <Badge count={count} label={t('chat.unreadBelow', { count })} />
      <IconButton
        label={t('chat.toLatest')}
        icon="chevron-double-down"
        color="muted"
        isFilled
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', top: space.xs, alignSelf: 'center' },
  bottom: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    alignItems: 'center',
    gap: space.xxs,
  },
});
