import { useTranslation } from 'react-i18next';
import { useOpenThread } from '../../hooks/consultations/useOpenThread';
import { Button } from '../common';

/** Opens or starts the thread of a linked patient.  */
export function MessagePatientButton({ patient }) {
  const { t } = useTranslation();
  const { open, isPending } = useOpenThread();
  if (!patient.linkedPatientUserId) return null;
  return (
    <Button
      mode="tile"
      icon="message-text-outline"
      label={t('consultations.message')}
      isBusy={isPending}
      onPress={() => open(patient.id)}
    />
  );
}
