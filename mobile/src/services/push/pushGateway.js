// The local PushGateway. It needs no vendor: alerts come over the app's own socket, so it
// cannot wake a closed app. A vendor's gateway replaces these three methods.
import { v4 as uuid } from 'uuid';
import { store } from '../../store';
import { settingsChanged } from '../../store/settings';
import { realtime } from '../connection/realtime';
import { onNotificationTap, requestNotificationPermission } from './notifications';

export const pushGateway = {
  /** This device's token, or null if the user refuses notifications. */
  async register() {
    if (!(await requestNotificationPermission())) return null;
    const pushToken = store.getState().settings.pushToken ?? `local-${uuid()}`;
    store.dispatch(settingsChanged({ pushToken }));
    return pushToken;
  },

  /** The handler gets {text, data, isUrgent}; `data` holds opaque ids only. */
  onReceive: handler => realtime.on('push', handler),

  openFromNotification: onNotificationTap,
};
