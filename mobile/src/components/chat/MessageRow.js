import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../config/theme';
import { dateOf, formatDay } from '../../i18n/format';
import { Fill, Pill, Row, Text } from '../common';

/** A message, with a day separator if the previous one, sent at `previousAt`, is from another day. */
export const MessageRow = memo(function Entry({ message, previousAt, isFirstNew, renderMessage }) {
  const { t } = useTranslation();
  const day = dateOf(message.sentAt);
  return (
    <View style={styles.row}>
      {(!previousAt || dateOf(previousAt) !== day) && (
        <View style={styles.centred}>
          <Pill label={formatDay(day)} />
        </View>
      )}
      {isFirstNew && (
        <Row>
          <Fill style={styles.rule} />
          <Text variant="tag" color="danger">
            {t('chat.newMessages')}
          </Text>
          <Fill style={styles.rule} />
        </Row>
      )}
      {renderMessage(message)}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.xs },
  centred: { alignItems: 'center' },
  rule: { height: sizes.line, backgroundColor: colors.danger },
});
