// The phone's own notifications.
import once from 'lodash/once';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';
import { v4 as uuid } from 'uuid';
import { listenForTaps, relayTap } from './notificationTaps';

let lastTappedId = null;

// The tap that starts the app can be reported both as an event and as the initial notification.
function relayOnce({ id, data }) {
  if (id !== lastTappedId) relayTap(data);
  lastTappedId = id;
}

const onEvent = async ({ type, detail }) =>
  void (type === EventType.PRESS && relayOnce(detail.notification));

notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(onEvent);

const relayInitialTap = once(async () => {
  const initial = await notifee.getInitialNotification();
  if (initial) relayOnce(initial.notification);
});

const isAllowed = ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export const requestNotificationPermission = async () =>
  isAllowed(await notifee.requestPermission());

export const hasNotificationPermission = async () =>
  isAllowed(await notifee.getNotificationSettings());

export async function showNotification({ title, data }) {
  const channelId = await notifee.createChannel({
    id: 'alerts',
    name: title,
    importance: AndroidImportance.HIGH,
  });
  await notifee.displayNotification({
    id: uuid(),
    title,
    data,
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
  });
}

export function onNotificationTap(handler) {
  relayInitialTap();
  return listenForTaps(handler);
}
