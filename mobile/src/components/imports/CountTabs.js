import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { TabCard, Text } from '../common';

function renderTab({ label, count, isAlarming }, isSelected) {
  const resting = isAlarming ? 'danger' : 'text';
  const color = isSelected ? 'onPrimary' : resting;
  return (
    <View>
      <Text variant="heading" color={color} isCentered>
        {count}
      </Text>
      <Text variant="detail" color={color} isCentered>
        {label}
      </Text>
    </View>
  );
}

/** Picks from {value, label, count, isAlarming} options, each shown as its count over its label. */
export const CountTabs = props => (
  <TabCard {...props} renderTab={renderTab} tabStyle={styles.tab} />
);

const styles = StyleSheet.create({ tab: { flexBasis: 0, paddingVertical: space.sm } });
