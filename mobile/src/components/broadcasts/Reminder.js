import { useTranslation } from 'react-i18next';
import { useRemindUnread } from '../../hooks/broadcasts/useBroadcasts';
import { formatDayAndTime } from '../../i18n/format';
import { confirm } from '../../services/feedback';
import { Banner, Button } from '../common';

/** The one reminder: its button until it is used, and then who sent it. */
export function Reminder({ broadcast }) {
  const { t } = useTranslation();
  const { id, recipientCount, readCount, remindedAt, remindedByName, remindedCount } = broadcast;
  const { run, isPending } = useRemindUnread(id);
  const count = recipientCount - readCount;

  async function remind() {
    const question = {
      title: t('broadcasts.reminder.title', { count }),
      message: t('broadcasts.reminder.hint'),
      confirmLabel: t('broadcasts.reminder.confirm'),
    };
    if (await confirm(question)) run();
  }

  if (remindedAt) {
    const done = { name: remindedByName, count: remindedCount, time: formatDayAndTime(remindedAt) };
    return (
      <Banner tone="primary" icon="bell-check-outline" text={t('broadcasts.reminder.done', done)} />
    );
  }
  if (count === 0) return null;
  return (
    <Button
      mode="outlined"
      icon="bell-ring-outline"
      label={t('broadcasts.reminder.action', { count })}
      isBusy={isPending}
      onPress={remind}
    />
  );
}
