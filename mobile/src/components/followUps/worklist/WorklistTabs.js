// The worklist's counts, each of which opens its list.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { WORKLISTS } from 'rules/schemas/assignments.js';
import { colors, radius, shadow, sizes, space } from '../../../config/theme';
import { useWorklistCounts } from '../../../hooks/followUps/useWorklist';
import { Fill, Icon, Row, Text } from '../../common';

export const LIST_ICONS = {
  review: 'flag-outline',
  overdue: 'alert-circle-outline',
  dueSoon: 'calendar-clock-outline',
  unscheduled: 'calendar-blank-outline',
  needsDate: 'calendar-question',
};

const URGENT = ['review', 'overdue'];

function Tab({ list, count, isSelected, onPress }) {
  const { t } = useTranslation();
  const restingColor = URGENT.includes(list) && count > 0 ? 'danger' : 'primary';
  const color = isSelected ? 'onPrimary' : restingColor;
  return (
    <TouchableRipple
      role="tab"
      aria-selected={isSelected}
      borderless
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selected]}
    >
      <View>
        <Row>
          <Fill>
            <Text variant="title" color={color}>
              {count ?? '–'}
            </Text>
          </Fill>
          <Icon name={LIST_ICONS[list]} color={color} />
        </Row>
        <Text variant={isSelected ? 'label' : 'detail'} color={isSelected ? color : 'text'}>
          {t(`followUps.worklist.${list}.title`)}
        </Text>
      </View>
    </TouchableRipple>
  );
}

export function WorklistTabs({ value, onChange }) {
  const { t } = useTranslation();
  const counts = useWorklistCounts().data;
  // Only studios that use plans ever have patients waiting for a date.
  const lists = WORKLISTS.filter(
    list => list !== 'needsDate' || list === value || counts?.[list] > 0,
  );
  return (
    <View role="tablist" aria-label={t('followUps.worklist.lists')} style={styles.grid}>
      {lists.map(list => (
        <Tab
          key={list}
          list={list}
          count={counts?.[list]}
          isSelected={list === value}
          onPress={() => onChange(list)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.md,
    paddingBottom: space.sm,
  },
  tab: {
    ...shadow,
    flexGrow: 1,
    flexBasis: '40%',
    minWidth: sizes.tabMin,
    paddingHorizontal: space.smd,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary },
});
