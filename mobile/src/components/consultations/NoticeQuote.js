import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { colors, opacity, radius, sizes, space } from '../../config/theme';
import { dateOf, formatDay, joinDetails } from '../../i18n/format';
import { Text } from '../common';

/** The broadcast that a patient's message answers. */
export function NoticeQuote({ quote: { id, text, senderName, sentAt, withdrawnAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Broadcast', { broadcastId: id })}
      style={({ pressed }) => [styles.quote, pressed && styles.pressed]}
    >
      <Text variant="tag" color="primary">
        {joinDetails(
          t('consultations.aboutNotice', { name: senderName }),
          formatDay(dateOf(sentAt)),
          withdrawnAt && t('consultations.withdrawn'),
        )}
      </Text>
      <Text variant="detail" color="muted" numberOfLines={3}>
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  quote: {
    minHeight: sizes.touch,
    padding: space.sm,
    borderRadius: radius.field,
    borderLeftWidth: space.xs,
    borderLeftColor: colors.primary,
    backgroundColor: colors.page,
  },
  pressed: { opacity: opacity.disabled },
});
