import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { describeSchedule } from '../../i18n/followUps';
import { joinDetails } from '../../i18n/format';
import { Card, Pill, Row, Text } from '../common';
import { LevelPill } from '../concerns/LevelPill';

const STATE_LOOKS = {
  pending: { tone: 'caution', icon: 'clock-outline' },
  overdue: { tone: 'danger', icon: 'alert-circle-outline' },
  submitted: { tone: 'primary', icon: 'check' },
  cancelled: { tone: 'muted', icon: 'cancel' },
};

/** An assignment's title, state and dates. */
export function AssignmentSummary({ assignment }) {
  const { title, state, endedAs, planId, needsReview, concerns } = assignment;
  const isUrgent = concerns?.some(({ isOpen, level }) => isOpen && level === 'urgent');
  return (
    <>
      <Text variant="strong">{title}</Text>
      <Text variant="detail" color="muted">
        {joinDetails(describeSchedule(assignment), planId && t('followUps.partOfPlan'))}
      </Text>
      <Row wraps gap="xs">
        <Pill
          label={t(endedAs ? `followUps.endings.${endedAs}` : `followUps.states.${state}`)}
          {...STATE_LOOKS[state]}
        />
        {isUrgent && <LevelPill level="urgent" />}
        {needsReview && !isUrgent && (
          <Pill tone="danger" icon="flag" label={t('followUps.needsReview')} />
        )}
      </Row>
    </>
  );
}

export function AssignmentCard({ assignment }) {
  const navigation = useNavigation();
  return (
    <Card gap="xs" onPress={() => navigation.push('FollowUp', { assignmentId: assignment.id })}>
      <AssignmentSummary assignment={assignment} />
    </Card>
  );
}
