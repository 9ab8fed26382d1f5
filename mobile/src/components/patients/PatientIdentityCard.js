// The card at the top of a patient's file.
import { useTranslation } from 'react-i18next';
import { describePatient } from '../../i18n/format';
import { Avatar, Card, Fill, Pill, Row, Text } from '../common';
import { SyncStatusPill } from '../offline/SyncStatusPill';

/** Children are the buttons that reach the patient. */
export function PatientIdentityCard({ patient, children }) {
  const { t } = useTranslation();
  const isArchived = patient.status === 'archived';
  return (
    <Card gap="smd">
      <Row gap="smd">
        <Avatar name={patient.name} isLarge />
        <Fill gap="xxs">
          <Text variant="heading">{patient.name}</Text>
          <Text variant="detail" color="muted">
            {describePatient(patient)}
          </Text>
          <Row wraps gap="xs">
            {patient.linkedPatientUserId ? (
              <Pill tone="primary" icon="cellphone-check" label={t('patients.linked')} />
            ) : (
              <Pill tone="caution" icon="cellphone-off" label={t('patients.unlinked')} />
            )}
            {isArchived && <Pill icon="archive-outline" label={t('patients.archived')} />}
            <SyncStatusPill item={patient} />
          </Row>
        </Fill>
      </Row>
      {!isArchived && <Row>{children}</Row>}
    </Card>
  );
}
