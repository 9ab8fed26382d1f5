// The phone's own notifications.
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';
import { createEmitter } from './emitter';

const taps = createEmitter();
const relayTap = async ({ type, detail }) =>
  type === EventType.PRESS && taps.emit('tap', detail.notification.data);

notifee.onForegroundEvent(relayTap);
notifee.onBackgroundEvent(relayTap);

export async function requestNotificationPermission() {
  const { authorizationStatus } = await notifee.requestPermission();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export async function showNotification({ title, data }) {
  const channelId = await notifee.createChannel({
    id: 'alerts',
    name: title,
    importance: AndroidImportance.HIGH,
  });
  await notifee.displayNotification({
    title,
    data,
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
  });
}

export function onNotificationTap(handler) {
  notifee.getInitialNotification().then(initial => initial && handler(initial.notification.data));
  return taps.on('tap', handler);
}
