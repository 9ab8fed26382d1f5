// The phone's own notifications.
import isEmpty from 'lodash/isEmpty';
import once from 'lodash/once';
import notifee, { AuthorizationStatus, EventType } from 'react-native-notify-kit';
import { v4 as uuid } from 'uuid';
import { createChannels, onChannel } from './channels';
import { listenForTaps, relayTap } from './notificationTaps';

let lastTappedId = null;

// The tap that starts the app can be reported both as an event and as the initial notification.
function relayOnce({ id, data }) {
  // The ongoing notification has no ids, and only opens the app.
  if (id !== lastTappedId && !isEmpty(data)) relayTap(data);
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

export async function requestNotificationPermission() {
  // So that their sounds can be chosen in the system's settings before the first alert.
  await createChannels();
  return isAllowed(await notifee.requestPermission());
}

export const hasNotificationPermission = async () =>
  isAllowed(await notifee.getNotificationSettings());

export async function showNotification({ title, data, isUrgent }) {
  await createChannels();
  await notifee.displayNotification({
    id: uuid(),
    title,
    data,
    android: onChannel(isUrgent ? 'urgent' : 'routine'),
    ios: { sound: 'default', interruptionLevel: isUrgent ? 'timeSensitive' : 'active' },
  });
}

export function onNotificationTap(handler) {
  relayInitialTap();
  return listenForTaps(handler);
}
