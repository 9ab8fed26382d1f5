import { useTranslation } from 'react-i18next';
import { formatDate, formatDayAndTime } from '../../i18n/format';
import { ListItem, Stack, Text } from '../common';
import { AnswerLines } from './AnswerLines';

const ICONS = {
  called: 'phone-outgoing-outline',
  reminded: 'bell-ring-outline',
  rescheduled: 'calendar-edit',
  skipped: 'debug-step-over',
  stopped: 'stop-circle-outline',
  reviewed: 'check-decagram-outline',
  corrected: 'pencil-outline',
  voided: 'cancel',
};

/** Something a member did about a form, with their note and whatever it changed. */
export function EventLine({ kind, byName, at, note, changes = [], from, to }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xxs">
      <ListItem
        icon={ICONS[kind]}
        title={t(`followUps.events.${kind}`, { name: byName })}
        detail={formatDayAndTime(at)}
      />
      {Boolean(note) && <Text selectable>{note}</Text>}
      {from && <Text variant="detail">{`${formatDate(from)} → ${formatDate(to)}`}</Text>}
      {changes.length > 0 && (
        <AnswerLines lines={changes.map(line => ({ ...line, concern: null }))} />
      )}
    </Stack>
  );
}
