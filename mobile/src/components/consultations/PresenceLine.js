import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '../../config/theme';
import { usePresence } from '../../hooks/consultations/usePresence';
import { joinDetails } from '../../i18n/format';
import { Fill, Icon, Row, Text } from '../common';

/** The colleagues who are viewing or typing in this thread. */
export function PresenceLine({ threadId }) {
  const { t } = useTranslation();
  const others = usePresence(threadId);
  if (others.length === 0) return null;
  const isAnyTyping = others.some(({ isTyping }) => isTyping);
  return (
    <Row gap="xs" role="status" style={styles.line}>
      <Icon name={isAnyTyping ? 'pencil' : 'eye-outline'} size={sizes.iconSmall} color="primary" />
      <Fill>
        <Text variant="tag" color="primary" numberOfLines={2}>
          {joinDetails(
            ...others.map(({ name, isTyping }) =>
              t(isTyping ? 'consultations.typing' : 'consultations.viewing', { name }),
            ),
          )}
        </Text>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.selected,
  },
});
