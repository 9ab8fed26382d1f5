import { useIsFocused } from '@react-navigation/native';
import { useId, useSyncExternalStore } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { useLockState } from '../../hooks/lock/useLockState';
import { getFeedback, onFeedback } from '../../services/feedback';
import { HiddenWhileLocked } from '../lock/HiddenWhileLocked';
import { FeedbackHost } from './FeedbackHost';

/** A layer above its screen, for sheets and the picture viewer. It hides while another screen is on top. */
export function Overlay({ label, onClose, children }) {
  const isLocked = useLockState() === 'locked';
  const id = useId();
  const isCovered = useSyncExternalStore(onFeedback, () =>
    getFeedback().hosts.slice(0, -1).includes(id),
  );
  function goBack() {
    const { question } = getFeedback();
    if (question) question.onAnswer(false);
    else onClose();
  }
  return (
    <Modal
      visible={useIsFocused() && !isLocked}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered || undefined}
      onRequestClose={goBack}
    >
      {/* A modal is a window of its own, which the app's lock, gestures and feedback do not reach. */}
      <HiddenWhileLocked>
        <GestureHandlerRootView style={styles.window}>
          <Portal.Host>
            {children}
            <FeedbackHost id={id} />
          </Portal.Host>
        </GestureHandlerRootView>
      </HiddenWhileLocked>
    </Modal>
  );
}

const styles = StyleSheet.create({ window: { flex: 1 } });
