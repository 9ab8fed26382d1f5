import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Pill } from '../common';

const LOOKS = {
  unsent: { tone: 'danger', icon: 'alert-circle-outline' },
  sending: { icon: 'clock-outline' },
};

/** `unsent` or `sending` while a message of this room has yet to reach the server. */
export const useOutboxState = roomId =>
  useSelector(({ outbox }) => {
    const waiting = outbox.filter(entry => entry.roomId === roomId);
    return waiting.length > 0 && (waiting.some(({ failure }) => failure) ? 'unsent' : 'sending');
  });

export function OutboxPill({ state }) {
  const { t } = useTranslation();
  return <Pill {...LOOKS[state]} label={t(`chat.${state}`)} />;
}
