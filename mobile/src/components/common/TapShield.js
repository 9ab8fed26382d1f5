import { useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS, DOUBLE_TAP_SLOP } from '../../config/taps';
import { LEAVES_FOCUS } from '../../services/device/focus';
import { getShield, lowerShield, noteTap, onShield } from '../../services/tapShield';

/** The props of a view whose taps the shield learns of. It takes none of them. */
export const NOTES_TAPS = {
  onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
    noteTap({ x: pageX, y: pageY });
    return false;
  },
};

const squareAround = ({ x, y }) => ({
  left: x - DOUBLE_TAP_SLOP,
  top: y - DOUBLE_TAP_SLOP,
  width: 2 * DOUBLE_TAP_SLOP,
  height: 2 * DOUBLE_TAP_SLOP,
});

/** Takes the shielded touches for a moment, so a double tap acts only once. */
export function TapShield() {
  const shield = useSyncExternalStore(onShield, getShield);
  useEffect(() => {
    if (!shield) return;
    const timer = setTimeout(lowerShield, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [shield]);
  if (!shield) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.window]}>
      <View
        testID="tap-shield"
        collapsable={false}
        style={shield.around ? squareAround(shield.around) : StyleSheet.absoluteFill}
        {...LEAVES_FOCUS}
      />
    </View>
  );
}

// A square that stuck out would make the browser's page scroll.
const styles = StyleSheet.create({ window: { overflow: 'hidden', pointerEvents: 'box-none' } });
