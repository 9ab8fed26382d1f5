// The ways into broadcasts from the Patients tab and from a patient's file.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../common';

const LOOK = { mode: 'outlined', grows: true, icon: 'bullhorn-outline' };

export function BroadcastsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      {...LOOK}
      label={t('broadcasts.title')}
      onPress={() => navigation.navigate('Broadcasts')}
    />
  );
}

export function SendNoticeButton({ patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      {...LOOK}
      mode="tile"
      label={t('broadcasts.toPatient')}
      onPress={() => navigation.navigate('NewBroadcast', { patientId: patient.id })}
    />
  );
}
