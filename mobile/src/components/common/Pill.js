import { StyleSheet, View } from 'react-native';
import { radius, sizes, space, tones } from '../../config/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A state or label that cannot be tapped. `iconColor` is for a tag's own colour. */
export function Pill({ label, icon, iconColor, tone = 'muted' }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={sizes.iconSmall} color={iconColor ?? color} />}
      <Text variant="tag" style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
