// Buttons that open follow-ups from the Patients tab and from a patient's file.
import { useTranslation } from 'react-i18next';
import { useWaitingCount } from '../../hooks/followUps/useWorklist';
import { badgeText, LinkButton } from '../common';

export function FollowUpsButton() {
  const { t } = useTranslation();
  const waiting = badgeText(useWaitingCount());
  return (
    <LinkButton
      mode="outlined"
      grows
      icon="clipboard-text-clock-outline"
      label={waiting ? t('followUps.titleWaiting', { waiting }) : t('followUps.title')}
      to="FollowUps"
    />
  );
}

export function SendFollowUpButton({ patient }) {
  const { t } = useTranslation();
  return (
    <LinkButton
      mode="tile"
      icon="clipboard-text-outline"
      label={t('followUps.send')}
      to="SendFollowUp"
      params={{ patientId: patient.id }}
    />
  );
}
