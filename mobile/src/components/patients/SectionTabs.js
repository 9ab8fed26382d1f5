// The file's sections as a grid, so that all of them are in sight and none moves when picked.
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { hasChinese } from 'rules/text.js';
import { colors, radius, shadow, sizes, space } from '../../config/theme';
import { Text } from '../common';

export function SectionTabs({ label, options, value, onChange }) {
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
              !hasChinese(option.label) && styles.longWords,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant={isSelected ? 'label' : 'detail'}
              color={isSelected ? 'onPrimary' : 'text'}
              isCentered
            >
              {option.label}
            </Text>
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
    padding: space.xs,
    borderRadius: radius.field,
  },
  longWords: { minWidth: sizes.tabMin },
  selected: { backgroundColor: colors.primary },
});
