// The file's sections as a grid, so that all of them are in sight and none moves when picked.
import { StyleSheet } from 'react-native';
import { hasChinese } from 'rules/text.js';
import { maxScales, sizes, space } from '../../config/theme';
import { TabCard, Text } from '../common';

const renderTab = ({ label }, isSelected) => (
  <Text
    variant={isSelected ? 'label' : 'detail'}
    color={isSelected ? 'onPrimary' : 'text'}
    maxScale={maxScales.tab}
    isCentered
  >
    {label}
  </Text>
);

export function SectionTabs(props) {
  const tabStyle = [styles.tab, !hasChinese(props.label) && styles.longWords];
  return <TabCard {...props} renderTab={renderTab} tabStyle={tabStyle} />;
}

const styles = StyleSheet.create({
  tab: { padding: space.xs },
  longWords: { minWidth: sizes.tabMin },
});
