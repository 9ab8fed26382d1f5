import { useTranslation } from 'react-i18next';
import { describePatient, formatDay, joinDetails } from '../../i18n/format';
import { Card, Pill, Row, Text } from '../common';

const STATE_LOOKS = {
  pending: { tone: 'caution', icon: 'clock-outline' },
  overdue: { tone: 'danger', icon: 'alert-circle-outline' },
  submitted: { tone: 'primary', icon: 'check' },
  cancelled: { tone: 'muted', icon: 'cancel' },
};

export function AssignmentCard({ assignment, showsPatient, onPress }) {
  const { t } = useTranslation();
  const { title, patient, state, dueDate, recurrenceDays, needsReview } = assignment;
  return (
    <Card gap="xs" onPress={onPress} {...(!onPress && { role: 'article' })}>
      {showsPatient && (
        <Row wraps>
          <Text variant="strong">{patient.name}</Text>
          <Text variant="detail" color="muted">
            {describePatient(patient)}
          </Text>
        </Row>
      )}
      <Text variant={showsPatient ? 'body' : 'strong'}>{title}</Text>
      <Row wraps>
        <Pill label={t(`followUps.states.${state}`)} {...STATE_LOOKS[state]} />
        {needsReview && <Pill tone="danger" icon="flag" label={t('followUps.needsReview')} />}
        <Text variant="detail" color="muted">
          {joinDetails(
            t('followUps.due', { day: formatDay(dueDate) }),
            recurrenceDays && t('followUps.every', { count: recurrenceDays }),
          )}
        </Text>
      </Row>
    </Card>
  );
}
