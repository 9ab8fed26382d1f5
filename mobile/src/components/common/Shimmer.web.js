import { StyleSheet, View } from 'react-native';
import { opacity } from '../../config/theme';

export function Shimmer({ children }) {
  return <View style={styles.pulse}>{children}</View>;
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: { '50%': { opacity: opacity.disabled } },
    animationDuration: '1.4s',
    animationIterationCount: 'infinite',
  },
});
