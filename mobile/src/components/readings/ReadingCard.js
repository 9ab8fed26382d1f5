import { useTranslation } from 'react-i18next';
import { VITAL_UNITS } from 'rules/vitals.js';
import { formatDayAndTime, joinDetails } from '../../i18n/format';
import { Card, Fill, Pill, Row, Text } from '../common';

export const readingValue = ({ kind, systolic, diastolic, spo2 }) =>
  kind === 'bp' ? `${systolic}/${diastolic} ${VITAL_UNITS.systolic}` : `${spo2}${VITAL_UNITS.spo2}`;

export function ReadingCard({ reading }) {
  const { t } = useTranslation();
  const { pulse, measuredAt, source, flagged } = reading;
  return (
    <Card>
      <Row>
        <Fill>
          <Text variant="heading" color={flagged ? 'danger' : 'text'}>
            {readingValue(reading)}
          </Text>
          <Text variant="detail" color="muted">
            {joinDetails(
              formatDayAndTime(measuredAt),
              pulse && t('readings.pulse', { pulse }),
              t(`readings.sources.${source}`),
            )}
          </Text>
        </Fill>
        {flagged && <Pill tone="danger" icon="flag" label={t('readings.flagged')} />}
      </Row>
    </Card>
  );
}
