// Phones' browsers show notifications only through the service worker, which also gets the taps.
import { listenForTaps, relayTap } from './notificationTaps';

navigator.serviceWorker?.addEventListener('message', ({ data }) => relayTap(data));

export const requestNotificationPermission = async () =>
  (await window.Notification?.requestPermission()) === 'granted';

export const hasNotificationPermission = async () => window.Notification?.permission === 'granted';

export async function showNotification({ title, data, isUrgent = false }) {
  if (!(await hasNotificationPermission())) return;
  const worker = await navigator.serviceWorker.ready;
  await worker.showNotification(title, {
    data,
    icon: '/app/icons/192.png',
    badge: '/app/icons/badge.png',
    requireInteraction: isUrgent,
    // Every open tab gets the alert. It shows once, and a routine one never replaces an urgent one.
    tag: JSON.stringify([data, isUrgent]),
    renotify: true,
  });
}

export const onNotificationTap = listenForTaps;
