import { t } from 'i18next';
import noop from 'lodash/noop';
import { shared } from '../connection/shared';
import { showNotification } from './notifications';
import { pushGateway } from './pushGateway';

/** Shows each alert once, however many have asked. Returns the function that stops asking. */
export const showAlerts = shared(() =>
  pushGateway.onReceive(({ data, isUrgent = false }) =>
    // Android rejects while notifications are refused, which a banner already says.
    showNotification({ title: t('notifications.text'), data, isUrgent }).catch(noop),
  ),
);
