// Concerns where the phone differs from the browser: alerts, the dialler and the keyboard.
import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { DeviceEventEmitter, Linking } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import { appForThisFile, tap } from '../../jest/wholeApp';

const app = appForThisFile();
const [[onNotificationEvent]] = notifee.onForegroundEvent.mock.calls;

const tapAlert = data =>
  act(() =>
    onNotificationEvent({
      type: EventType.PRESS,
      detail: { notification: { id: randomUUID(), data } },
    }),
  );

test('an alert opens its concern, which is taken and its patient called', async () => {
  const { owner, patient, file } = await app.signIn();
  await patient('POST', '/companion/readings', { kind: 'bp', systolic: 220, diastolic: 130 });
  const [{ id }] = (await owner('GET', '/concerns')).items;
  Linking.openURL.mockResolvedValue();

  await tapAlert({ patientId: file.id, concernId: id });
  await tap('I’m on it');
  await screen.findByText('You are on it');
  await tap('Call');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:13800001234');
});

test('with the keyboard open, the concerns shrink to one line of the composer', async () => {
  const { patient } = await app.signIn();
  const { threadId } = await patient('POST', '/companion/messages', { text: 'I passed out' });
  await tapAlert({ consultationId: threadId });
  await screen.findByText(/^Nobody is on it/);

  const endCoordinates = { screenX: 0, screenY: 400, width: 320, height: 260 };
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
  expect(screen.queryByLabelText('Open concerns')).toBeNull();
  expect(screen.getByRole('checkbox', { name: /I passed out/ })).not.toBeChecked();
});
