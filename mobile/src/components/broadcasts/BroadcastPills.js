import { useTranslation } from 'react-i18next';
import { Pill, Row } from '../common';

const STATE_LOOKS = {
  scheduled: { tone: 'caution', icon: 'clock-outline' },
  withdrawn: { tone: 'danger', icon: 'undo-variant' },
  cancelled: { tone: 'danger', icon: 'cancel' },
};

/** Whatever sets a broadcast or a patient's notice apart from a plain sent one. */
export function StatePills({ state, correctsId }) {
  const { t } = useTranslation();
  if (!STATE_LOOKS[state] && !correctsId) return null;
  return (
    <Row wraps gap="xs">
      {STATE_LOOKS[state] && (
        <Pill {...STATE_LOOKS[state]} label={t(`broadcasts.states.${state}`)} />
      )}
      {correctsId && (
        <Pill tone="caution" icon="pencil-outline" label={t('broadcasts.correction')} />
      )}
    </Row>
  );
}

const RECEIPT_LOOKS = {
  unlinked: { tone: 'danger', icon: 'cellphone-off' },
  archived: { tone: 'danger', icon: 'archive-outline' },
  sent: { tone: 'caution', icon: 'send' },
  delivered: { tone: 'caution', icon: 'check' },
  read: { tone: 'primary', icon: 'check-all' },
  confirmed: { tone: 'primary', icon: 'check-decagram' },
};

export function ReceiptPill({ status }) {
  const { t } = useTranslation();
  return <Pill {...RECEIPT_LOOKS[status]} label={t(`broadcasts.statuses.${status}`)} />;
}
