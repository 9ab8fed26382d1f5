// What only the phone build has: haptics, notifications and permissions.
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import notifee, { EventType } from 'react-native-notify-kit';
import { request, RESULTS } from 'react-native-permissions';
import { emitFromServer } from '../../jest/inProcessRealtime';
import { appForThisFile, fill, tap } from '../../jest/wholeApp';

const app = appForThisFile();
const [[onNotificationEvent]] = notifee.onForegroundEvent.mock.calls;

test('an alert names nobody, opens its thread, and a reply there is felt and stored', async () => {
  const { owner, patient } = await app.signIn();
  await waitFor(async () => expect((await owner('GET', '/me')).pushToken).toMatch(/^local-/));
  const { threadId } = await patient('POST', '/companion/messages', {
    text: 'My heart is racing.',
  });

  act(() => emitFromServer('push', { data: { consultationId: threadId } }));
  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalled());
  const [[notification]] = notifee.displayNotification.mock.calls;
  expect(notification.title).toBe('New consultation');
  expect(JSON.stringify(notification)).not.toMatch(/Zhang|racing/);

  await act(() => onNotificationEvent({ type: EventType.PRESS, detail: { notification } }));
  await screen.findByText('My heart is racing.');
  await fill('Reply to Zhang Wei', 'Please take your pulse.');
  await tap('Send');

  expect(HapticFeedback.trigger).toHaveBeenCalledWith('impactLight');
  await waitFor(async () =>
    expect((await patient('GET', '/companion/messages')).items[0].text).toBe(
      'Please take your pulse.',
    ),
  );
});

test('a live event brings a new thread into the inbox', async () => {
  const { owner, patient } = await app.signIn();
  const { threadId } = await patient('POST', '/companion/messages', { text: 'I feel dizzy.' });
  const consultation = await owner('GET', `/consultations/${threadId}`);

  act(() => emitFromServer('consultation:update', consultation));

  expect(await screen.findByText('I feel dizzy.')).toBeOnTheScreen();
});

test('refused notifications show a banner, and the app keeps working', async () => {
  notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus: 0 });
  await app.signIn();
  expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
  await tap(/Patients/);
  expect(await screen.findByText('Zhang Wei')).toBeOnTheScreen();
});

test('a denied camera points to the system settings, and a form error is felt', async () => {
  request.mockResolvedValueOnce(RESULTS.BLOCKED);
  await app.signIn();
  await tap(/Patients/);
  await tap(/Zhang Wei/);
  await tap('Condition Timeline', 'tab');
  await tap('Add record');
  await tap('Take photo');
  await tap('Open settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());

  await fill('Date', '03/05/2026');
  await tap('Save');
  await screen.findByText(/year first/);
  expect(HapticFeedback.trigger).toHaveBeenCalledWith('notificationError');
});
