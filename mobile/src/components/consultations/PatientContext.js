// The patient at a glance, above the thread. Sex, age and phone are in the screen's header.
import { useTranslation } from 'react-i18next';
import { useUrgentVitals } from '../../hooks/concerns/useUrgentVitals';
import { useThreadContext } from '../../hooks/consultations/useThread';
import { useDiagnoses } from '../../hooks/diagnoses/useDiagnoses';
import { dateOf, formatDay, joinDetails } from '../../i18n/format';
import { Button, Pill, Row, Stack, Text } from '../common';
import { GroupPills, pickByIds } from '../patients/GroupPills';
import { readingValue } from '../readings/ReadingCard';

function ReadingPill({ reading }) {
  const { t } = useTranslation();
  const { kind, flagged, pulse, measuredAt } = reading;
  const urgentVitals = useUrgentVitals(reading);
  const isUrgent = urgentVitals.length > 0;
  const value = `${t(`consultations.context.${kind}`)} ${readingValue(reading)}`;
  return (
    <Pill
      tone={isUrgent || flagged ? 'danger' : 'muted'}
      icon={isUrgent ? 'alert' : flagged ? 'flag' : undefined}
      label={joinDetails(
        value,
        urgentVitals.includes('pulse') && t('readings.pulse', { pulse }),
        isUrgent ? t('concerns.urgentValue') : flagged && t('readings.flagged'),
        formatDay(dateOf(measuredAt)),
      )}
    />
  );
}

export function PatientContext({ patientId }) {
  const { t } = useTranslation();
  const { data, isError, refetch } = useThreadContext(patientId);
  const diagnoses = pickByIds(useDiagnoses().data, data?.diagnosisIds);
  if (!data) {
    return isError ? (
      <Button
        mode="text"
        icon="refresh"
        label={t('consultations.context.retry')}
        onPress={refetch}
      />
    ) : (
      <Text variant="detail" color="muted">
        {t('common.loading')}
      </Text>
    );
  }
  const { tagIds, chadsVasc, medications, readings } = data;
  return (
    <Stack gap="xs">
      {diagnoses.length > 0 && (
        <Text variant="label" color="primary">
          {joinDetails(...diagnoses.map(({ name }) => name))}
        </Text>
      )}
      <Text variant="detail">
        <Text variant="label">
          {medications
            ? t('consultations.context.medicationsOn', { date: formatDay(medications.date) })
            : t('consultations.context.medications')}
        </Text>
        {medications?.text ?? t('patients.notRecorded')}
      </Text>
      <Row wraps gap="xs">
        <Pill label={`${t('patients.chadsVasc')} ${chadsVasc ?? t('patients.notRecorded')}`} />
        <GroupPills tagIds={tagIds} />
        {readings.map(reading => (
          <ReadingPill key={reading.kind} reading={reading} />
        ))}
      </Row>
    </Stack>
  );
}
