import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateMe } from '../../api/accounts';
import { showNotification } from '../../services/notifications';
import { pushGateway } from '../../services/pushGateway';
import { useLiveEvent } from '../common/useLiveEvent';

/** Registers for alerts, shows them, and hands a tapped one's ids to `onOpen`. True if refused. */
export function usePushAlerts(onOpen) {
  const { t } = useTranslation();
  const [isRefused, setIsRefused] = useState(false);

  useLiveEvent('online', async () => {
    const pushToken = await pushGateway.register();
    setIsRefused(!pushToken);
    // A failure here is mended by the next connection.
    if (pushToken) await updateMe({ pushToken }).catch(() => {});
  });

  useEffect(
    () =>
      pushGateway.onReceive(({ data }) =>
        showNotification({ title: t('notifications.text'), data }).catch(() => {}),
      ),
    [t],
  );
  useEffect(() => pushGateway.openFromNotification(onOpen), [onOpen]);

  return isRefused;
}
