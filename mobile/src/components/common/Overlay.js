import { useIsFocused } from '@react-navigation/native';
import { Modal } from 'react-native';

/** A layer above its screen, for sheets and the picture viewer. It hides while another screen is on top. */
export function Overlay({ label, onClose, children }) {
  return (
    <Modal
      visible={useIsFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose()}
    >
      {children}
    </Modal>
  );
}
