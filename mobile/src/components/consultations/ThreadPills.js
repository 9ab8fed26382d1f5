import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/accounts/useAccount';
import { Pill } from '../common';

const STATE_LOOKS = {
  open: { tone: 'caution', icon: 'clock-outline' },
  answered: { tone: 'primary', icon: 'check' },
  closed: { tone: 'muted', icon: 'archive-outline' },
};

/** A thread's state and who has claimed it. */
export function ThreadPills({ consultation: { state, claimedBy, claimedByName, patient } }) {
  const { t } = useTranslation();
  const isMine = claimedBy === useMe().id;
  return (
    <>
      <Pill label={t(`consultations.states.${state}`)} {...STATE_LOOKS[state]} />
      {claimedBy && (
        <Pill
          icon="account-check-outline"
          label={
            isMine
              ? t('consultations.claimedByYou')
              : t('consultations.claimedBy', { name: claimedByName })
          }
        />
      )}
      {patient.status === 'archived' && <Pill label={t('patients.archived')} />}
    </>
  );
}
