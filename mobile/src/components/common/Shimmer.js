import { StyleSheet } from 'react-native';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import { colors } from '../../config/theme';

// The library sizes its moving highlight with this name, which React Native has dropped.
StyleSheet.absoluteFillObject = StyleSheet.absoluteFill;

export function Shimmer({ children }) {
  return (
    <SkeletonPlaceholder backgroundColor={colors.divider} highlightColor={colors.page}>
      {children}
    </SkeletonPlaceholder>
  );
}
