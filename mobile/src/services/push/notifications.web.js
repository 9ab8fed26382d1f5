import { listenForTaps, relayTap } from './notificationTaps';

export const requestNotificationPermission = async () =>
  (await window.Notification?.requestPermission()) === 'granted';

export const hasNotificationPermission = async () => window.Notification?.permission === 'granted';

export async function showNotification({ title, data }) {
  if (!(await hasNotificationPermission())) return;
  new window.Notification(title).onclick = () => {
    window.focus();
    relayTap(data);
  };
}

export const onNotificationTap = listenForTaps;
