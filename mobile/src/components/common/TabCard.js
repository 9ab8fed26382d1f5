import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, radius, shadow, sizes, space } from '../../config/theme';

/** A card of tabs, three to a row or four in a square. `renderTab` gets an option and whether it is the picked one. */
export function TabCard({ label, options, value, onChange, renderTab, tabStyle }) {
  return (
    <View role="tablist" aria-label={label} style={styles.grid}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            borderless
            onPress={() => onChange(option.value)}
            style={[
              styles.tab,
              options.length === 4 && styles.half,
              tabStyle,
              isSelected && styles.selected,
            ]}
          >
            {renderTab(option, isSelected)}
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    ...shadow,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    backgroundColor: colors.card,
    borderRadius: radius.card,
  },
  tab: {
    flexGrow: 1,
    flexBasis: '33%',
    minHeight: sizes.touch,
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  half: { flexBasis: '50%' },
  selected: { backgroundColor: colors.primary },
});
