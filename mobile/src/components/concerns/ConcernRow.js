// A patient with open concerns, in a list that staff work through.
import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, sizes, space } from '../../config/theme';
import { useMe } from '../../hooks/accounts/useAccount';
import { useUrgentConcernsOf } from '../../hooks/concerns/useConcerns';
import { describeConcern, describeTaker, describeWhen } from '../../i18n/concerns';
import { describePatient, joinDetails } from '../../i18n/format';
import { Checkbox, Fill, Icon, Row, Text } from '../common';
import { describeRest } from './ConcernLine';
import { LevelPill, levelStyles } from './LevelPill';

function targetOf(patient, [{ source, sourceId, count }, ...others]) {
  const isOneForm = source === 'answer' && count === 1 && others.length === 0;
  return isOneForm
    ? ['FollowUp', { assignmentId: sourceId }]
    : ['PatientConcerns', { patientId: patient.id }];
}

/** With `onSelect` it is a checkbox, and otherwise it opens the concerns. */
export const ConcernRow = memo(function Entry({ patient, groups, isSelected, onSelect }) {
  // Its times follow the studio's zone through this.
  useTranslation();
  const navigation = useNavigation();
  const taker = describeTaker(useUrgentConcernsOf(patient.id), useMe().id);
  const shown = groups.filter(({ level }) => level === groups[0].level).slice(0, 2);
  const isUrgent = groups[0].level === 'urgent';
  const isCheckbox = Boolean(onSelect) && !isUrgent;
  return (
    <TouchableRipple
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isCheckbox ? Boolean(isSelected) : undefined}
      onPress={onSelect ?? (() => navigation.navigate(...targetOf(patient, groups)))}
      style={[styles.row, isUrgent && levelStyles.urgent]}
    >
      <Row gap="xs">
        <Fill>
          <Row wraps style={styles.name}>
            {isUrgent && <LevelPill level="urgent" />}
            <Text variant="strong" numberOfLines={1} style={styles.shrinks}>
              {patient.name}
            </Text>
            <Text variant="caption" color="muted">
              {describePatient(patient)}
            </Text>
          </Row>
          {shown.map((group, index) => (
            <Text
              key={index}
              variant={isUrgent ? 'label' : 'detail'}
              color={isUrgent ? 'danger' : 'text'}
              numberOfLines={2 / shown.length}
            >
              {describeConcern(group)}
            </Text>
          ))}
          <Text variant="caption" color="muted">
            {joinDetails(
              isUrgent && taker,
              describeWhen(groups[0]),
              describeRest(sumBy(groups, 'count'), shown),
            )}
          </Text>
        </Fill>
        {isCheckbox && <Checkbox isChecked={isSelected} />}
        {onSelect && isUrgent && <Icon name="checkbox-blank-off-outline" />}
        {!onSelect && <Icon name="chevron-right" />}
      </Row>
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingLeft: space.smd,
    paddingRight: space.sm,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderLeftWidth: sizes.stripe,
    borderLeftColor: colors.card,
    borderBottomWidth: sizes.line,
    borderBottomColor: colors.divider,
  },
  name: { rowGap: 0 },
  shrinks: { flexShrink: 1 },
});
