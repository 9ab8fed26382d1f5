// The ways into follow-ups from the Patients tab and from a patient's file.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWaitingCount } from '../../hooks/followUps/useWorklist';
import { badgeText, Button } from '../common';

export function FollowUpsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waiting = badgeText(useWaitingCount());
  return (
    <Button
      mode="outlined"
      grows
      icon="clipboard-text-clock-outline"
      label={waiting ? t('followUps.titleWaiting', { waiting }) : t('followUps.title')}
      onPress={() => navigation.navigate('FollowUps')}
    />
  );
}

export function SendFollowUpButton({ patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      mode="tile"
      grows
      icon="clipboard-text-outline"
      label={t('followUps.send')}
      onPress={() => navigation.navigate('SendFollowUp', { patientId: patient.id })}
    />
  );
}
