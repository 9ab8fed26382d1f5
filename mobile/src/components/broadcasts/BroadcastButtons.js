// Buttons that open broadcasts from the Patients tab and from a patient's file.
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../common';

const LOOK = { mode: 'outlined', grows: true, icon: 'bullhorn-outline' };

export function BroadcastsButton() {
  const { t } = useTranslation();
  return <LinkButton {...LOOK} label={t('broadcasts.title')} to="Broadcasts" />;
}

export function SendNoticeButton({ patient }) {
  const { t } = useTranslation();
  return (
    <LinkButton
      {...LOOK}
      mode="tile"
      label={t('broadcasts.toPatient')}
      to="NewBroadcast"
      params={{ patientId: patient.id }}
    />
  );
}
