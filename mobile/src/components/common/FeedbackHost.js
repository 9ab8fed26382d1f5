// Draws the toasts and confirmations asked for through services/feedback.
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { colors, radius, shadow, sizes, space } from '../../config/theme';
import { addFeedbackHost, getFeedback, onFeedback } from '../../services/feedback';
import { Button } from './Button';
import { Row, ScrollPage } from './Layout';
import { Text } from './Text';

function Confirmation({ title, message, confirmLabel, cancelLabel, isDangerous, onAnswer }) {
  const { t } = useTranslation();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    // Paper's Dialog would name its backdrop in English.
    <Modal
      visible
      overlayAccessibilityLabel={t('common.close')}
      onDismiss={() => onAnswer(false)}
      contentContainerStyle={styles.dialog}
    >
      <ScrollPage role="alertdialog" aria-label={title}>
        <Text variant="heading">{title}</Text>
        {Boolean(message) && <Text color="muted">{message}</Text>}
        <Row wraps style={styles.answers}>
          <Button
            mode="text"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
          <Button label={confirmLabel} isDangerous={isDangerous} onPress={() => onAnswer(true)} />
        </Row>
      </ScrollPage>
    </Modal>
  );
}

export function FeedbackHost({ id = 'app' }) {
  const { toast, toastTop, question, hosts } = useSyncExternalStore(onFeedback, getFeedback);
  useEffect(() => addFeedbackHost(id), [id]);
  if (hosts.at(-1) !== id) return null;

  return (
    <Portal>
      {question && <Confirmation {...question} />}
      {/* Under the header, where neither the keyboard nor a footer's button is. */}
      {toast && (
        <View style={[styles.toastLane, { top: toastTop }]}>
          <View role="status" style={styles.toast}>
            <Text variant="detail" color="onPrimary">
              {toast}
            </Text>
          </View>
        </View>
      )}
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: sizes.dialog,
    maxHeight: '90%',
    borderRadius: radius.bubble,
    backgroundColor: colors.card,
  },
  answers: { justifyContent: 'flex-end' },
  toastLane: {
    position: 'absolute',
    width: '100%',
    alignItems: 'center',
    padding: space.sm,
    pointerEvents: 'none',
  },
  toast: {
    ...shadow,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.text,
  },
});
