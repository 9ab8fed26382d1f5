import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/accounts/useAccount';
import { useWaitingTime } from '../../hooks/consultations/useWaitingTime';
import { joinNames } from '../../i18n/format';
import { Pill } from '../common';
import { formatDuration } from './duration';

const STATE_LOOKS = {
  open: { tone: 'caution' },
  answered: { tone: 'primary', icon: 'check' },
  closed: { tone: 'muted', icon: 'archive-outline' },
};

function WaitingPill({ since }) {
  const { t } = useTranslation();
  const { minutes, isLate } = useWaitingTime(since);
  return (
    <Pill
      tone={isLate ? 'danger' : 'caution'}
      icon={isLate ? 'clock-alert' : 'clock-outline'}
      label={t(isLate ? 'consultations.waitedTooLong' : 'consultations.waited', {
        time: formatDuration(minutes),
      })}
    />
  );
}

/** "Urgent", with the alarm phrases that made it so. */
export function UrgentPill({ alarms }) {
  const { t } = useTranslation();
  const phrases = alarms && joinNames(alarms);
  return (
    <Pill
      tone="danger"
      icon="alert"
      label={phrases ? t('consultations.urgentBecause', { phrases }) : t('consultations.urgent')}
    />
  );
}

/** A thread's state, flags, waiting time and claim. */
export function ThreadPills({ consultation }) {
  const { t } = useTranslation();
  const { state, waitingSince, isUrgent, alarms, needsDoctor, claimedBy, patient } = consultation;
  const isMine = claimedBy === useMe().id;
  return (
    <>
      {/* A thread that was saved on the device without its concerns has only this to say. */}
      {isUrgent && !consultation.concerns && <UrgentPill alarms={alarms} />}
      {consultation.lastSeq > 0 && (
        <Pill label={t(`consultations.states.${state}`)} {...STATE_LOOKS[state]} />
      )}
      {waitingSince && <WaitingPill since={waitingSince} />}
      {needsDoctor && <Pill tone="danger" icon="doctor" label={t('consultations.needsDoctor')} />}
      {claimedBy && (
        <Pill
          icon="account-check-outline"
          label={
            isMine
              ? t('consultations.claimedByYou')
              : t('consultations.claimedBy', { name: consultation.claimedByName })
          }
        />
      )}
      {patient.status === 'archived' && <Pill label={t('patients.archived')} />}
    </>
  );
}
