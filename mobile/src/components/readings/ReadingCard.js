import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { isFiledByForm } from 'rules/schemas/retraction.js';
import { VITAL_UNITS } from 'rules/vitals.js';
import { useUrgentVitals } from '../../hooks/concerns/useUrgentVitals';
import { formatDayAndTime, joinDetails } from '../../i18n/format';
import { Card, Fill, IconButton, Pill, Row, Stack, Text } from '../common';
import { Retraction } from '../versions/Retraction';

export const readingValue = ({ kind, systolic, diastolic, spo2 }) =>
  kind === 'bp' ? `${systolic}/${diastolic} ${VITAL_UNITS.systolic}` : `${spo2}${VITAL_UNITS.spo2}`;

export function ReadingFacts({ reading, variant = 'heading' }) {
  const { t } = useTranslation();
  const { pulse, measuredAt, source, assignmentId } = reading;
  const isStruck = Boolean(reading.retractedAt);
  const flagged = reading.flagged && !isStruck;
  const hasUrgentPulse = useUrgentVitals(reading).includes('pulse') && !isStruck;
  return (
    <Stack gap="xxs">
      <Row wraps>
        <Text variant={variant} color={flagged ? 'danger' : 'text'} isStruck={isStruck}>
          {readingValue(reading)}
        </Text>
        {flagged && <Pill tone="danger" icon="flag" label={t('readings.flagged')} />}
        {hasUrgentPulse && (
          <Pill tone="danger" icon="alert" label={t('readings.pulse', { pulse })} />
        )}
      </Row>
      <Text variant="detail" color="muted">
        {joinDetails(
          formatDayAndTime(measuredAt),
          pulse && !hasUrgentPulse && t('readings.pulse', { pulse }),
          t(`readings.sources.${assignmentId ? 'followUp' : source}`),
        )}
      </Text>
    </Stack>
  );
}

export const ReadingCard = memo(function Entry({ reading, onRetract }) {
  const { t } = useTranslation();
  const { retractedAt, assignmentId } = reading;
  const navigation = useNavigation();
  // A form's reading is corrected or voided with its answers.
  const action = isFiledByForm(reading)
    ? {
        label: t('followUps.openForm'),
        icon: 'clipboard-text-outline',
        onPress: () => navigation.push('FollowUp', { assignmentId }),
      }
    : { label: t('readings.retract'), icon: 'cancel', onPress: () => onRetract(reading) };
  return (
    <Card role="article">
      <Row>
        <Fill>
          <ReadingFacts reading={reading} />
        </Fill>
        {!retractedAt && <IconButton color="muted" {...action} />}
      </Row>
      {retractedAt && <Retraction item={reading} />}
    </Card>
  );
});
