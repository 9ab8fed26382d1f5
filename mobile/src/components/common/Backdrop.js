import { Pressable, StyleSheet, View } from 'react-native';
import { colors } from '../../config/theme';

/** Dims what lies under a sheet or a confirmation. A tap beside its children calls `onPress`. */
export function Backdrop({ onPress, style, children }) {
  return (
    <View style={[styles.backdrop, style]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onPress()}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.backdrop },
});
