import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { VITAL_UNITS } from 'rules/vitals.js';
import { useUrgentVitals } from '../../hooks/concerns/useUrgentVitals';
import { formatDayAndTime, joinDetails } from '../../i18n/format';
import { Card, Pill, Row, Stack, Text } from '../common';

export const readingValue = ({ kind, systolic, diastolic, spo2 }) =>
  kind === 'bp' ? `${systolic}/${diastolic} ${VITAL_UNITS.systolic}` : `${spo2}${VITAL_UNITS.spo2}`;

export function ReadingFacts({ reading, variant = 'heading' }) {
  const { t } = useTranslation();
  const { pulse, measuredAt, source, flagged, assignmentId } = reading;
  const hasUrgentPulse = useUrgentVitals(reading).includes('pulse');
  return (
    <Stack gap="xxs">
      <Row wraps>
        <Text variant={variant} color={flagged ? 'danger' : 'text'}>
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

export const ReadingCard = memo(function Entry({ reading }) {
  return (
    <Card>
      <ReadingFacts reading={reading} />
    </Card>
  );
});
