import { useTranslation } from 'react-i18next';
import { callPhone } from '../../services/device/dialler';
import { toastError } from '../../services/feedback';
import { Button, Card, LinkButton, Row } from '../common';
import { MessagePatientButton } from '../consultations/MessagePatientButton';
import { PatientLine } from '../followUps/PatientLine';

/** Whose concerns these are, and the ways to reach them. */
export function ConcernPatient({ patient }) {
  const { t } = useTranslation();
  return (
    <Card>
      <PatientLine patient={patient} />
      <Row>
        <MessagePatientButton patient={patient} />
        {Boolean(patient.phone) && (
          <Button
            mode="tile"
            icon="phone-outline"
            label={t('followUps.call')}
            onPress={() => callPhone(patient.phone).catch(toastError)}
          />
        )}
        <LinkButton
          mode="tile"
          icon="folder-account-outline"
          label={t('patients.file')}
          to="PatientFile"
          params={{ patientId: patient.id }}
        />
      </Row>
    </Card>
  );
}
