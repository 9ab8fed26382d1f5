// Buttons for chasing an unanswered form. Each is logged under the member's name.
import { useTranslation } from 'react-i18next';
import { useCall, useChasing } from '../../hooks/followUps/useChasing';
import { Button, LinkButton, Row } from '../common';

export function CallButton({ assignmentId, patient: { phone }, mode = 'outlined' }) {
  const { t } = useTranslation();
  const call = useCall();
  if (!phone) return null;
  return (
    <Button
      grows
      mode={mode}
      icon="phone-outline"
      label={t('followUps.call')}
      onPress={() => call(assignmentId, phone)}
    />
  );
}

export function ChaseButtons({ assignmentId, patient, canRemind = true }) {
  const { t } = useTranslation();
  const remind = useChasing('remind');
  return (
    <Row wraps>
      <CallButton assignmentId={assignmentId} patient={patient} />
      {canRemind && Boolean(patient.linkedPatientUserId) && (
        <Button
          grows
          mode="outlined"
          label={t('followUps.remind.label')}
          isBusy={remind.isPending}
          onPress={() => remind.act([assignmentId])}
        />
      )}
      <LinkButton
        grows
        label={t('followUps.fill.label')}
        to="FillInFollowUp"
        params={{ assignmentId }}
      />
    </Row>
  );
}
