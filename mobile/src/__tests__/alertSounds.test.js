// An iPhone's alerts. Android's are in stayReachable.test.js.
import notifee from 'react-native-notify-kit';
import { showNotification } from '../services/push/notifications';

test.each([
  [false, 'active'],
  [true, 'timeSensitive'],
])('with isUrgent %s an alert sounds, as %s', async (isUrgent, interruptionLevel) => {
  await showNotification({ title: 'New consultation', data: { concernId: '1' }, isUrgent });
  const [{ ios }] = notifee.displayNotification.mock.lastCall;
  expect(ios).toEqual({ sound: 'default', interruptionLevel });
});
