import { StyleSheet, View } from 'react-native';
import { useLockState } from '../../hooks/lock/useLockState';

/** Out of sight and reach unless the app is open, yet still mounted, so that nothing typed is lost. */
export function Concealed({ children }) {
  const isHidden = useLockState() !== 'open';
  return (
    <View
      collapsable={false}
      aria-hidden={isHidden || undefined}
      style={[styles.whole, isHidden && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
