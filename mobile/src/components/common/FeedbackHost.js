// Draws the toasts and confirmations asked for through services/feedback.
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadow, sizes, space } from '../../config/theme';
import { useFeedback } from '../../hooks/common/useFeedback';
import { useLayer } from '../../hooks/common/useLayer';
import { useLockState } from '../../hooks/lock/useLockState';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Row, ScrollPage } from './Layout';
import { OverlayHost } from './OverlayHost';
import { Text } from './Text';

function Confirmation({ title, message, confirmLabel, cancelLabel, isDangerous, onAnswer }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const decline = () => onAnswer(false);
  const content = (
    <Backdrop
      onPress={decline}
      style={[styles.centred, { paddingTop: top, paddingBottom: bottom }]}
    >
      <View style={styles.dialog}>
        <ScrollPage>
          <Text variant="heading">{title}</Text>
          {Boolean(message) && <Text color="muted">{message}</Text>}
          <Row wraps style={styles.answers}>
            <Button mode="text" label={cancelLabel ?? t('common.cancel')} onPress={decline} />
            <Button label={confirmLabel} isDangerous={isDangerous} onPress={() => onAnswer(true)} />
          </Row>
        </ScrollPage>
      </View>
    </Backdrop>
  );
  useLayer({ role: 'alertdialog', label: title, content, onClose: decline });
  return null;
}

function Toast({ text, top }) {
  const isOpen = useLockState() === 'open';
  const announce = useEffectEvent(() => isOpen && AccessibilityInfo.announceForAccessibility(text));
  useEffect(() => void announce(), []);
  return (
    <View style={[styles.toastLane, { top }]}>
      <View role="status" style={styles.toast}>
        <Text variant="detail" color="onPrimary">
          {text}
        </Text>
      </View>
    </View>
  );
}

/** Wraps the page that sheets, confirmations and toasts appear over. */
export function FeedbackHost({ children }) {
  const { toast, toastTop, question } = useFeedback();
  return (
    <>
      <OverlayHost>{children}</OverlayHost>
      {question && <Confirmation key={question.id} {...question} />}
      {/* Under the header, where neither the keyboard nor a footer's button is. */}
      {toast && <Toast key={toast.id} text={toast.text} top={toastTop} />}
    </>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  dialog: {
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
