// Draws the toasts and confirmations asked for through services/feedback.
import { useEffect, useId, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Dialog, Portal, Snackbar } from 'react-native-paper';
import { radius, sizes } from '../../config/theme';
import {
  addFeedbackHost,
  getFeedback,
  onFeedback,
  toast as setToast,
} from '../../services/feedback';
import { Button } from './Button';
import { Row, ScrollPage } from './Layout';
import { Text } from './Text';

const TOAST_MS = 4000;

function Confirmation({ title, message, confirmLabel, cancelLabel, isDangerous, onAnswer }) {
  const { t } = useTranslation();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Dialog visible onDismiss={() => onAnswer(false)} style={styles.dialog}>
      <ScrollPage role="alertdialog" aria-label={title} style={styles.dialogContent}>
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
    </Dialog>
  );
}

export function FeedbackHost() {
  const id = useId();
  const { toast, toastTop, question, hosts } = useSyncExternalStore(onFeedback, getFeedback);
  useEffect(() => addFeedbackHost(id), [id]);
  if (hosts.at(-1) !== id) return null;

  return (
    <Portal>
      {question && <Confirmation {...question} />}
      {/* Under the header, where neither the keyboard nor a footer's button is. */}
      {toast && (
        <Snackbar
          key={toast}
          visible
          duration={TOAST_MS}
          onDismiss={() => setToast(null)}
          wrapperStyle={[styles.toast, { top: toastTop }]}
          pointerEvents="none"
        >
          {toast}
        </Snackbar>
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
  },
  dialogContent: { marginTop: 0 },
  answers: { justifyContent: 'flex-end' },
  toast: { bottom: 'auto' },
});
