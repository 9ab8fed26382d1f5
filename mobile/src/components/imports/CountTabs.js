import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, radius, shadow, space } from '../../config/theme';
import { Text } from '../common';

/** Picks from {value, label, count, isAlarming} options, each shown as its count over its label. */
export function CountTabs({ label, options, value, onChange }) {
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {options.map(option => {
        const isSelected = option.value === value;
        const resting = option.isAlarming ? 'danger' : 'text';
        const color = isSelected ? 'onPrimary' : resting;
        return (
          <TouchableRipple
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            borderless
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <View>
              <Text variant="heading" color={color} isCentered>
                {option.count}
              </Text>
              <Text variant="detail" color={color} isCentered>
                {option.label}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    ...shadow,
    flexDirection: 'row',
    padding: space.xs,
    backgroundColor: colors.card,
    borderRadius: radius.card,
  },
  tab: { flex: 1, paddingVertical: space.sm, borderRadius: radius.field },
  selected: { backgroundColor: colors.primary },
});
