import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { errorMessage } from '../../i18n/errors';
import { confirm } from '../../services/feedback';
import { Button, IconButton, Row, Text } from '../common';

export function SendFailure({ message, onRetry, onDiscard }) {
  const { t } = useTranslation();
  async function discard() {
    const question = {
      title: t('chat.discardTitle'),
      message: message.text,
      confirmLabel: t('common.discard'),
      isDangerous: true,
    };
    if (await confirm(question)) onDiscard(message);
  }
  return (
    <>
      {message.failure.code !== 'unreachable' && (
        <Text variant="detail" color="danger">
          {errorMessage(message.failure)}
        </Text>
      )}
      <Row gap="xxs" style={styles.row}>
        <View style={styles.retry}>
          <Button
            mode="text"
            isDangerous
            icon="refresh"
            label={t('chat.notSent')}
            onPress={() => onRetry(message)}
          />
        </View>
        <IconButton
          label={t('chat.discard')}
          icon="trash-can-outline"
          color="muted"
          onPress={discard}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ row: { maxWidth: '100%' }, retry: { flexShrink: 1 } });
