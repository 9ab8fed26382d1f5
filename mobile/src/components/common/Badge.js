import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../config/theme';
import { Text } from './Text';

export const BADGE_MAX = 99;

export const badgeText = count => (count > BADGE_MAX ? `${BADGE_MAX}+` : count || undefined);

/** A count in a wine pill; nothing for zero. `label` says what is counted. */
export function Badge({ count, label }) {
  if (!count) return null;
  return (
    <View style={styles.badge} role="img" aria-label={label ?? String(count)}>
      <Text variant="tag" color="onPrimary">
        {badgeText(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.badge,
    minHeight: sizes.badge,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
