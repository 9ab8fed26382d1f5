import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../config/theme';

/** `progress` runs from 0 to 1. */
export function ProgressLine({ label, progress }) {
  const percent = Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: space.sm,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  done: { height: '100%', backgroundColor: colors.primary },
});
