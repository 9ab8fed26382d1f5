import { StyleSheet, View } from 'react-native';
import { useLockState } from '../../hooks/lock/useLockState';

/** Hides and disables its children while locked. They stay mounted, so nothing typed is lost. */
export function HiddenWhileLocked({ children }) {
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
