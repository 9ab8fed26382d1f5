import { StyleSheet, View } from 'react-native';
import { maxScales, space } from '../../config/theme';
import { TabCard } from './TabCard';
import { Text } from './Text';

function renderTab({ label, count = '–', isAlarming }, isSelected) {
  const resting = isAlarming && count > 0 ? 'danger' : 'text';
  const text = {
    color: isSelected ? 'onPrimary' : resting,
    maxScale: maxScales.tab,
    isCentered: true,
  };
  return (
    <View>
      <Text variant="heading" {...text}>
        {count}
      </Text>
      <Text variant="detail" {...text}>
        {label}
      </Text>
    </View>
  );
}

/** Picks from {value, label, count, isAlarming} options, each shown as its count over its label. */
export const CountTabs = props => (
  <TabCard {...props} renderTab={renderTab} tabStyle={styles.tab} />
);

const styles = StyleSheet.create({
  tab: { justifyContent: 'flex-start', paddingHorizontal: space.xs, paddingVertical: space.sm },
});
