import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import { colors } from '../../config/theme';

export function Shimmer({ children }) {
  return (
    <SkeletonPlaceholder backgroundColor={colors.divider} highlightColor={colors.page}>
      {children}
    </SkeletonPlaceholder>
  );
}
