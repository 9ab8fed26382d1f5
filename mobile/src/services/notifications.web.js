import { createEmitter } from './emitter';

const taps = createEmitter();

export const requestNotificationPermission = async () =>
  (await window.Notification?.requestPermission()) === 'granted';

export async function showNotification({ title, data }) {
  if (window.Notification?.permission !== 'granted') return;
  new window.Notification(title).onclick = () => {
    window.focus();
    taps.emit('tap', data);
  };
}

export const onNotificationTap = handler => taps.on('tap', handler);
